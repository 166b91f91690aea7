import { AUDIO_MAGIC, type AudioMessage, readAudioMessage } from './audioProtocol';
import { ByteReader, DatagramError } from './ByteReader';
import { DISCOVERY_MAGIC, type DiscoveryMessage, readDiscoveryMessage } from './discoveryProtocol';
import { MAGIC_LENGTH } from './framing';
import {
  MEASUREMENT_MAGIC,
  type MeasurementMessage,
  readMeasurementMessage,
} from './measurementProtocol';

export type LinkMessage = DiscoveryMessage | MeasurementMessage | AudioMessage;

/** Returns null for a datagram that is malformed or belongs to another protocol. */
export function decodeDatagram(bytes: Uint8Array): LinkMessage | null {
  try {
    return readMessage(new ByteReader(bytes));
  } catch (error) {
    if (error instanceof DatagramError) return null;
    throw error;
  }
}

function readMessage(reader: ByteReader): LinkMessage | null {
  switch (reader.readLatin1(MAGIC_LENGTH)) {
    case DISCOVERY_MAGIC:
      return readDiscoveryMessage(reader);
    case MEASUREMENT_MAGIC:
      return readMeasurementMessage(reader);
    case AUDIO_MAGIC:
      return readAudioMessage(reader);
    default:
      return null;
  }
}
