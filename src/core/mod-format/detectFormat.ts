import { decodeLatin1 } from '../common/latin1';
import { PATTERNS_OFFSET, TAG_OFFSET } from './fileLayout';
import type { ChannelCount } from './Module';
import { ModuleFormatError, type ModuleFormatErrorCode } from './ModuleFormatError';

const CHANNEL_COUNT_BY_TAG: Readonly<Record<string, ChannelCount | undefined>> = {
  'M.K.': 4,
  'M!K!': 4,
  'M&K!': 4,
  'N.T.': 4,
  '4CHN': 4,
  FLT4: 4,
  '6CHN': 6,
  CD61: 6,
  '8CHN': 8,
  CD81: 8,
  OCTA: 8,
  OKTA: 8,
};

const OTHER_CHANNEL_COUNT_TAG = /^(\dCHN|\d\dC[HN]|TDZ\d)$/;
const OTHER_LAYOUT_TAG = /^(FLT8|FA0[468]|FEST)$/;

const FOREIGN_SIGNATURES: readonly { offset: number; text: string; code: ModuleFormatErrorCode }[] =
  [
    { offset: 0, text: 'PP20', code: 'compressed-file' },
    { offset: 0, text: 'PK\x03\x04', code: 'compressed-file' },
    { offset: 0, text: '\x1f\x8b', code: 'compressed-file' },
    { offset: 2, text: '-lh', code: 'compressed-file' },
    { offset: 0, text: '\x00\x05\x16\x07', code: 'apple-double' },
    { offset: 0, text: 'Extended Module:', code: 'other-tracker-format' },
    { offset: 0, text: 'IMPM', code: 'other-tracker-format' },
    { offset: 0, text: 'MMD', code: 'other-tracker-format' },
    { offset: 44, text: 'SCRM', code: 'other-tracker-format' },
    { offset: 8, text: 'MODL', code: 'unsupported-variant' },
  ];

export function hasSignature(bytes: Uint8Array, offset: number, text: string): boolean {
  return decodeLatin1(bytes.subarray(offset, offset + text.length)) === text;
}

/** Identifies a module by its tag. Throws a `ModuleFormatError` that names what else it is. */
export function detectFormat(bytes: Uint8Array): { tag: string; channelCount: ChannelCount } {
  const tag = decodeLatin1(bytes.subarray(TAG_OFFSET, PATTERNS_OFFSET));
  const channelCount = CHANNEL_COUNT_BY_TAG[tag];
  if (channelCount) return { tag, channelCount };

  const signature = FOREIGN_SIGNATURES.find(({ offset, text }) =>
    hasSignature(bytes, offset, text),
  );
  if (signature) {
    const message = `signature ${JSON.stringify(signature.text)} is not a module signature`;
    throw new ModuleFormatError(signature.code, message);
  }
  if (bytes.length < PATTERNS_OFFSET) {
    const message = `bytes.length must be at least ${PATTERNS_OFFSET}, got ${bytes.length}`;
    throw new ModuleFormatError('truncated-header', message);
  }
  throw new ModuleFormatError(classifyTag(tag), `tag ${JSON.stringify(tag)} is not supported`);
}

function classifyTag(tag: string): ModuleFormatErrorCode {
  if (OTHER_CHANNEL_COUNT_TAG.test(tag)) return 'unsupported-channel-count';
  return OTHER_LAYOUT_TAG.test(tag) ? 'unsupported-variant' : 'unknown-tag';
}
