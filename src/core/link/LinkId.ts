import { decodeLatin1 } from '../common/latin1';

export const ID_LENGTH = 8;

/** Identifies a node, session or channel. One character holds one byte, so `<` is bytewise. */
export type LinkId = string;

export function createRandomId(): LinkId {
  return decodeLatin1(new Uint8Array(ID_LENGTH).map(() => Math.floor(Math.random() * 256)));
}
