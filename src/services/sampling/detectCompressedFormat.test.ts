import { encodeLatin1 } from '../../core/common/latin1';
import { detectCompressedFormat } from './detectCompressedFormat';

const ID3_TAG = 'ID3\x04\0\0\0\0\0\x02ab';

test.each([
  ['an MP3 frame', '\xff\xfb\x90\x00', 'mp3'],
  ['an MP3 with an ID3 tag', `${ID3_TAG}\xff\xfb`, 'mp3'],
  ['FLAC', 'fLaC\0\0\0\x22', 'flac'],
  ['FLAC with an ID3 tag', `${ID3_TAG}fLaC`, 'flac'],
  ['M4A', '\0\0\0\x20ftypM4A ', 'm4a'],
  ['compressed CAF', `${'caff'.padEnd(28)}alac`, 'caf'],
  ['uncompressed CAF', `${'caff'.padEnd(28)}lpcm`, null],
  ['WAV with an ID3 tag', `${ID3_TAG}RIFF`, null],
  ['WAV', 'RIFF\0\0\0\0WAVE', null],
  ['a JPEG picture', '\xff\xd8\xff\xe0', null],
  ['an empty file', '', null],
])('%s is recognized by its first bytes', (_, text, expectedFormat) => {
  expect(detectCompressedFormat(encodeLatin1(text))).toBe(expectedFormat);
});
