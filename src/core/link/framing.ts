// The parts of a message that discovery, measurement and audio have in common.

import { ByteReader, DatagramError } from './ByteReader';
import { ByteWriter } from './ByteWriter';
import type { LinkId } from './LinkId';

export const MAGIC_LENGTH = 8;
export const TTL_SECONDS = 5;

const KEY_LENGTH = 4;
const DEFAULT_GROUP = 0;

export type Header = Readonly<{ typeCode: number; ttlSeconds: number; nodeId: LinkId }>;

/** The value of each entry, by its key. */
export type Payload = ReadonlyMap<string, ByteReader>;

/** What a message announces stays valid for its TTL and one more second. */
export function getExpiryTimeMs(receiveTimeMs: number, ttlSeconds = TTL_SECONDS): number {
  return receiveTimeMs + (ttlSeconds + 1) * 1000;
}

/** Reads the header fields after the magic. */
export function readHeader(reader: ByteReader): Header {
  const typeCode = reader.readUint8();
  const ttlSeconds = reader.readUint8();
  const group = reader.readUint16();
  if (group !== DEFAULT_GROUP) throw new DatagramError(`group must be 0, got ${group}`);
  return { typeCode, ttlSeconds, nodeId: reader.readId() };
}

export function startMessage(magic: string, header: Header): ByteWriter {
  return new ByteWriter()
    .writeLatin1(magic)
    .writeUint8(header.typeCode)
    .writeUint8(header.ttlSeconds)
    .writeUint16(DEFAULT_GROUP)
    .writeLatin1(header.nodeId);
}

export function readPayload(reader: ByteReader): Payload {
  const payload = new Map<string, ByteReader>();
  while (reader.remainingByteCount > 0) {
    const key = reader.readLatin1(KEY_LENGTH);
    payload.set(key, new ByteReader(reader.readBytes(reader.readUint32())));
  }
  return payload;
}

export function getRequiredEntry(payload: Payload, key: string): ByteReader {
  const entry = payload.get(key);
  if (!entry) throw new DatagramError(`payload has no ${key} entry`);
  return entry;
}

/** Writes nothing when `timeUs` is undefined. */
export function writeTimeEntry(writer: ByteWriter, key: string, timeUs?: number): void {
  if (timeUs !== undefined) writer.writeEntry(key, () => writer.writeInt64(timeUs));
}
