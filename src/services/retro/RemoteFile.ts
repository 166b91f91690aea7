import { getBaseName, getExtension } from './remotePaths';

export type RemoteFileType = 'directory' | 'mod' | 'sid' | 'prg' | 'crt' | 'disk' | 'other';

export type RemoteFile = {
  /** Absolute, such as `/USB0/demos/intro.prg`. */
  path: string;
  /** In bytes. */
  size: number;
  type: RemoteFileType;
};

const TYPE_BY_EXTENSION = new Map<string, RemoteFileType>([
  ['mod', 'mod'],
  ['sid', 'sid'],
  ['prg', 'prg'],
  ['crt', 'crt'],
  ['d64', 'disk'],
  ['d71', 'disk'],
  ['d81', 'disk'],
  ['g64', 'disk'],
]);

/** On the Amiga the type is a prefix: `mod.title`. */
const AMIGA_MODULE_NAME = /^mod\./i;

export function getFileType(path: string): RemoteFileType {
  const type = TYPE_BY_EXTENSION.get(getExtension(path));
  return type ?? (AMIGA_MODULE_NAME.test(getBaseName(path)) ? 'mod' : 'other');
}
