// Usage: npm run build:firmware

import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { compileTemplate } from './compileTemplate';

const OUTPUT_PATH = path.resolve(__dirname, '../src/core/logue/oscillatorTemplate.ts');
const BYTES_PER_LINE = 16;

const literals = Array.from(compileTemplate(), (byte, index) => {
  const separator = index % BYTES_PER_LINE === 0 ? '\n  ' : ' ';
  return `${separator}0x${byte.toString(16).padStart(2, '0')},`;
});

writeFileSync(
  OUTPUT_PATH,
  `// Generated from firmware/oscillator.c by \`npm run build:firmware\`. Do not edit.

export const OSCILLATOR_TEMPLATE = new Uint8Array([${literals.join('')}
]);
`,
);
