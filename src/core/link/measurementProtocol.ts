import { type ByteReader, DatagramError } from './ByteReader';
import { ByteWriter } from './ByteWriter';
import { getRequiredEntry, readPayload, writeTimeEntry } from './framing';
import type { LinkId } from './LinkId';

export const MEASUREMENT_MAGIC = '_link_v\x01';

const TYPE_CODES = { ping: 1, pong: 2 } as const;

/** The payload of a ping, which its pong repeats. */
export type PingTimes = Readonly<{ hostTimeUs: number; previousSessionTimeUs?: number }>;

export type PingMessage = Readonly<{ type: 'ping'; pingTimes: PingTimes }>;

export type PongMessage = Readonly<{
  type: 'pong';
  sessionId: LinkId;
  sessionTimeUs: number;
  pingTimes: PingTimes;
}>;

export type MeasurementMessage = PingMessage | PongMessage;

export function readMeasurementMessage(reader: ByteReader): MeasurementMessage {
  const typeCode = reader.readUint8();
  const payload = readPayload(reader);
  const pingTimes = {
    hostTimeUs: getRequiredEntry(payload, '__ht').readInt64(),
    previousSessionTimeUs: payload.get('_pgt')?.readInt64(),
  };
  switch (typeCode) {
    case TYPE_CODES.ping:
      return { type: 'ping', pingTimes };
    case TYPE_CODES.pong:
      return {
        type: 'pong',
        sessionId: getRequiredEntry(payload, 'sess').readId(),
        sessionTimeUs: getRequiredEntry(payload, '__gt').readInt64(),
        pingTimes,
      };
    default:
      throw new DatagramError(`measurement type must be 1 or 2, got ${typeCode}`);
  }
}

export function encodeMeasurementMessage(message: MeasurementMessage): Uint8Array {
  const writer = new ByteWriter().writeLatin1(MEASUREMENT_MAGIC);
  writer.writeUint8(TYPE_CODES[message.type]);
  if (message.type === 'pong') {
    writer.writeEntry('sess', () => writer.writeLatin1(message.sessionId));
    writeTimeEntry(writer, '__gt', message.sessionTimeUs);
  }
  writeTimeEntry(writer, '__ht', message.pingTimes.hostTimeUs);
  writeTimeEntry(writer, '_pgt', message.pingTimes.previousSessionTimeUs);
  return writer.getBytes();
}
