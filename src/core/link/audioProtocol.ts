import { type AudioBuffer, readAudioBuffer, writeAudioBuffer } from './audioBuffer';
import { type ByteReader, DatagramError } from './ByteReader';
import type { ByteWriter } from './ByteWriter';
import {
  getRequiredEntry,
  type Payload,
  readHeader,
  readPayload,
  startMessage,
  TTL_SECONDS,
  writeTimeEntry,
} from './framing';
import type { LinkId } from './LinkId';

export const AUDIO_MAGIC = 'chnnlsv\x01';

const TYPE_CODES = {
  announcement: 1,
  channelByes: 2,
  audioPong: 3,
  channelRequest: 4,
  stopRequest: 5,
  audioBuffer: 6,
} as const;

export type Announcement = Readonly<{
  sessionId: LinkId;
  peerName: string;
  channels: readonly Readonly<{ name: string; id: LinkId }>[];
  /** Asks for an `audioPong`. */
  hostTimeUs?: number;
}>;

export type AudioMessageBody =
  | { type: 'announcement'; announcement: Announcement }
  | { type: 'channelByes'; channelIds: readonly LinkId[] }
  | { type: 'audioPong'; hostTimeUs: number }
  | { type: 'channelRequest' | 'stopRequest'; channelId: LinkId }
  | { type: 'audioBuffer'; buffer: AudioBuffer };

export type AudioMessage = Readonly<AudioMessageBody & { nodeId: LinkId }>;

export function readAudioMessage(reader: ByteReader): AudioMessage {
  const { typeCode, nodeId } = readHeader(reader);
  if (typeCode === TYPE_CODES.audioBuffer) {
    return { type: 'audioBuffer', nodeId, buffer: readAudioBuffer(reader) };
  }
  return { nodeId, ...readControlMessage(typeCode, readPayload(reader)) };
}

function readControlMessage(typeCode: number, payload: Payload): AudioMessageBody {
  switch (typeCode) {
    case TYPE_CODES.announcement:
      return { type: 'announcement', announcement: readAnnouncement(payload) };
    case TYPE_CODES.channelByes: {
      const entry = getRequiredEntry(payload, 'aucb');
      return { type: 'channelByes', channelIds: entry.readList(() => entry.readId()) };
    }
    case TYPE_CODES.audioPong:
      return { type: 'audioPong', hostTimeUs: getRequiredEntry(payload, '__ht').readInt64() };
    case TYPE_CODES.channelRequest:
      return { type: 'channelRequest', channelId: getRequiredEntry(payload, 'chid').readId() };
    case TYPE_CODES.stopRequest:
      return { type: 'stopRequest', channelId: getRequiredEntry(payload, 'chid').readId() };
    default:
      throw new DatagramError(`audio message type must be in 1..6, got ${typeCode}`);
  }
}

function readAnnouncement(payload: Payload): Announcement {
  const channelsEntry = getRequiredEntry(payload, 'auca');
  return {
    sessionId: getRequiredEntry(payload, 'sess').readId(),
    peerName: getRequiredEntry(payload, '__pi').readString(),
    channels: channelsEntry.readList(() => ({
      name: channelsEntry.readString(),
      id: channelsEntry.readId(),
    })),
    hostTimeUs: payload.get('__ht')?.readInt64(),
  };
}

export function encodeAudioMessage(message: AudioMessage): Uint8Array {
  const { type, nodeId } = message;
  const ttlSeconds = type === 'stopRequest' || type === 'audioBuffer' ? 0 : TTL_SECONDS;
  const writer = startMessage(AUDIO_MAGIC, { typeCode: TYPE_CODES[type], ttlSeconds, nodeId });
  writeBody(writer, message);
  return writer.getBytes();
}

function writeBody(writer: ByteWriter, body: AudioMessageBody): void {
  switch (body.type) {
    case 'announcement':
      writeAnnouncement(writer, body.announcement);
      break;
    case 'channelByes':
      writer.writeEntry('aucb', () =>
        writer.writeList(body.channelIds, (channelId) => writer.writeLatin1(channelId)),
      );
      break;
    case 'audioPong':
      writeTimeEntry(writer, '__ht', body.hostTimeUs);
      break;
    case 'channelRequest':
    case 'stopRequest':
      writer.writeEntry('chid', () => writer.writeLatin1(body.channelId));
      break;
    case 'audioBuffer':
      writeAudioBuffer(writer, body.buffer);
  }
}

function writeAnnouncement(writer: ByteWriter, announcement: Announcement): void {
  const { sessionId, peerName, channels, hostTimeUs } = announcement;
  writer.writeEntry('sess', () => writer.writeLatin1(sessionId));
  writer.writeEntry('__pi', () => writer.writeString(peerName));
  writer.writeEntry('auca', () =>
    writer.writeList(channels, ({ name, id }) => writer.writeString(name).writeLatin1(id)),
  );
  writeTimeEntry(writer, '__ht', hostTimeUs);
}
