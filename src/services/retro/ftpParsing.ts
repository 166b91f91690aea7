import { getFileType, type RemoteFile } from './RemoteFile';
import { joinPath } from './remotePaths';
import { RetroError } from './RetroError';

export type FtpReply = { code: number; text: string };

/** One line `ddd text`, or lines from `ddd-text` to the next that starts with the same `ddd `. */
const REPLY = /^(\d{3})(?:-([^]*?\n)\1)?(?: ([^\n]*)|\r?)\n/;
const REPLY_START = /^(\d{0,3}$|\d{3}[ \r\n-])/;
const PASSIVE_ADDRESS = /(?:\d{1,3},){4}(\d{1,3}),(\d{1,3})/;
const TYPE_FACT = /(?:^|[\s;])type=(dir|file);/i;

/** Parses the first reply of `input`. Returns null while that reply is incomplete. */
export function parseReply(input: string): { reply: FtpReply; remainingInput: string } | null {
  if (!REPLY_START.test(input)) {
    throw new RetroError('invalid-reply', 'FTP reply must start with a three-digit code');
  }
  const match = REPLY.exec(input);
  if (!match) return null;
  const [matchedInput, code, leadingLines = '', lastLine = ''] = match;
  return {
    reply: { code: Number(code), text: (leadingLines + lastLine).trim() },
    remainingInput: input.slice(matchedInput.length),
  };
}

/** Returns the data port of a 227 reply. Its host is ignored, so it cannot redirect the client. */
export function parsePassivePort(replyText: string): number {
  const match = PASSIVE_ADDRESS.exec(replyText);
  const port = match ? Number(match[1]) * 256 + Number(match[2]) : 0;
  if (port < 1 || port > 0xffff) {
    throw new RetroError('invalid-reply', `PASV reply must name a port, got ${replyText}`);
  }
  return port;
}

/** Reads the `type` fact of MLST or MLSD. Returns null for other entries, such as `cdir`. */
export function parseEntryKind(facts: string): 'directory' | 'file' | null {
  const match = TYPE_FACT.exec(facts);
  if (!match) return null;
  return match[1].toLowerCase() === 'dir' ? 'directory' : 'file';
}

/** Parses MLSD lines such as `type=file;size=2108;modify=20270101000000; a b.mod`. */
export function parseListing(listing: string, directoryPath: string): RemoteFile[] {
  const files: RemoteFile[] = [];
  for (const line of listing.split('\r\n')) {
    const spaceIndex = line.indexOf('; ') + 1;
    const facts = line.slice(0, spaceIndex);
    const name = line.slice(spaceIndex + 1);
    const kind = parseEntryKind(facts);
    if (kind === null || !isChildName(name)) continue;
    files.push({
      path: joinPath(directoryPath, name),
      size: Number(/size=(\d+)/i.exec(facts)?.[1] ?? 0),
      type: kind === 'directory' ? kind : getFileType(name),
    });
  }
  return files;
}

function isChildName(name: string): boolean {
  return name !== '' && name !== '.' && name !== '..' && !name.includes('/');
}
