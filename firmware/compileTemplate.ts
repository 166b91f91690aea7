import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const COMPILER_ARGUMENTS = [
  ...['-mcpu=cortex-m4', '-mthumb', '-mfloat-abi=soft', '-Os', '-ffreestanding', '-nostdlib'],
  ...['-std=c11', '-Wall', '-Wextra', '-Werror', '-Wno-unused-parameter'],
  ...['-Wl,--no-warn-rwx-segments', '-T', 'oscillator.ld', 'oscillator.c'],
];

/** Returns the flat memory image of oscillator.c. Its bytes depend on the compiler version. */
export function compileTemplate(): Uint8Array {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'rowtone-firmware-'));
  const elfPath = path.join(outputDirectory, 'oscillator.elf');
  const imagePath = path.join(outputDirectory, 'oscillator.bin');
  try {
    execFileSync('arm-none-eabi-gcc', [...COMPILER_ARGUMENTS, '-o', elfPath], { cwd: __dirname });
    execFileSync('arm-none-eabi-objcopy', ['-O', 'binary', elfPath, imagePath]);
    return new Uint8Array(readFileSync(imagePath));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
