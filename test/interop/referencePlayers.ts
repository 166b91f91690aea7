import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { encodeWav } from '../../src/core/sampling/audio-files/encodeWav';
import { createTemporaryDirectory } from '../native/temporaryDirectory';
import { getTestDataPath } from '../support/testData';

export const SAMPLE_RATE = 48_000;
export const MAX_DURATION_SECONDS = 30;

const runProgram = promisify(execFile);
const outputDirectory = createTemporaryDirectory();

function createOutputPath(extension) {
  return path.join(outputDirectory, `${randomUUID()}.${extension}`);
}

export function writeTemporaryFile(extension, bytes) {
  const filePath = createOutputPath(extension);
  writeFileSync(filePath, bytes);
  return filePath;
}

/** Renders with linear interpolation, or with A1200 emulation. Returns the path of a WAV file. */
export async function renderWithOpenmpt(modulePath, { emulatesAmiga = false } = {}) {
  const wavPath = createOutputPath('wav');
  const options = `--batch --quiet --subsong 0 --float --filter 2 --ramping 0
    --samplerate ${SAMPLE_RATE} --end-time ${MAX_DURATION_SECONDS}
    --ctl render.resampler.emulate_amiga_type=a1200
    --ctl render.resampler.emulate_amiga=${Number(emulatesAmiga)}`;
  await runProgram('openmpt123', [...options.split(/\s+/), '-o', wavPath, modulePath]);
  return wavPath;
}

export async function renderWithXmp(modulePath) {
  const wavPath = createOutputPath('wav');
  await runProgram('xmp', ['--norc', '--nocmd', '-f', `${SAMPLE_RATE}`, '-o', wavPath, modulePath]);
  return wavPath;
}

/** Scores `actualAudio` against a WAV file with the corpus's comparison tool. */
export async function compareAudio(expectedPath, actualAudio) {
  const actualPath = writeTemporaryFile('wav', encodeWav(actualAudio));
  const toolArguments = [getTestDataPath('tools/compare-audio.mjs'), expectedPath, actualPath];
  // Exit code 1 reports a score below the baseline.
  const { stdout } = await runProgram(process.execPath, toolArguments).catch((error) => {
    if (error.code !== 1) throw error;
    return error;
  });
  rmSync(actualPath);
  return JSON.parse(stdout);
}
