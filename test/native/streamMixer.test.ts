import path from 'node:path';

import { STREAM_CAPACITY_FRAMES } from '../../src/services/audio/AudioEngine';
import { listSourceFiles, MODULES_DIRECTORY } from './localModules';
import { runCommand } from './runCommand';
import { createTemporaryDirectory } from './temporaryDirectory';

const outputDirectory = createTemporaryDirectory();

function compileCDriver() {
  const sourceDirectory = path.join(MODULES_DIRECTORY, 'audio-engine/ios');
  const executablePath = path.join(outputDirectory, 'driver');
  runCommand('cc', [
    ...['-std=c11', '-Wall', '-Wextra', '-Werror', '-pthread', `-I${sourceDirectory}`],
    ...['-fsanitize=undefined', '-fno-sanitize-recover=all'],
    path.join(sourceDirectory, 'StreamMixer.c'),
    path.join(__dirname, 'drivers/stream_mixer_driver.c'),
    ...['-lm', '-o', executablePath],
  ]);
  return [executablePath, []];
}

function compileKotlinDriver() {
  const jarPath = path.join(outputDirectory, 'driver.jar');
  runCommand('kotlinc', [
    listSourceFiles('audio-engine', '.kt').find((filePath) => filePath.endsWith('StreamMixer.kt')),
    path.join(__dirname, 'drivers/StreamMixerDriver.kt'),
    ...['-Werror', '-include-runtime', '-d', jarPath],
  ]);
  return ['java', ['-jar', jarPath]];
}

/** The right channel gets the negated `leftSamples`. */
function formatWrite(startFrameIndex, leftSamples, streamIndex = 0) {
  const samples = leftSamples.flatMap((sample) => [sample, -sample]);
  return `write ${streamIndex} ${startFrameIndex} ${leftSamples.length} ${samples.join(' ')}`;
}

// Both drivers use a device buffer of 2 frames.
describe.each([
  ['C', compileCDriver],
  ['Kotlin', compileKotlinDriver],
])('the %s stream mixer', (_language, compileDriver) => {
  let driverCommand;

  beforeAll(() => {
    driverCommand = compileDriver();
  });

  /** Runs `commands` on a new mixer and returns the result of the last one. */
  function runMixer(...commands) {
    const output = runCommand(...driverCommand, { input: commands.join('\n'), timeout: 60_000 });
    return JSON.parse(output.trim().split('\n').at(-1));
  }

  function readLeftChannel(...commands) {
    return runMixer(...commands).map(([left]) => left);
  }

  test('plays both channels at their frame index', () => {
    expect(runMixer(formatWrite(3, [0.5]), 'read 4')[3]).toEqual([0.5, -0.5]);
  });

  test('sums the two streams', () => {
    const writes = [formatWrite(2, [0.25, 0.25]), formatWrite(3, [0.5], 1)];
    expect(readLeftChannel(...writes, 'read 4')).toEqual([0, 0, 0.25, 0.75]);
  });

  test('clamps the sum', () => {
    const writes = [formatWrite(2, [0.75]), formatWrite(2, [0.75], 1)];
    expect(runMixer(...writes, 'read 4')[2]).toEqual([1, -1]);
  });

  test('discards the frames after a write', () => {
    const writes = [formatWrite(2, [0.25, 0.25, 0.25, 0.25]), formatWrite(3, [0.5])];
    expect(readLeftChannel(...writes, 'read 6')).toEqual([0, 0, 0.25, 0.5, 0, 0]);
  });

  test('ends a stream at an empty write', () => {
    const writes = [formatWrite(2, [0.25, 0.25]), formatWrite(3, [])];
    expect(readLeftChannel(...writes, 'read 4')).toEqual([0, 0, 0.25, 0]);
  });

  test('keeps the stream after a rejected write', () => {
    const writes = [formatWrite(2, [0.25, 0.25]), formatWrite(1, [0.5, 0.5])];
    expect(readLeftChannel(...writes, 'read 4')).toEqual([0, 0, 0.25, 0.25]);
  });

  test.each([
    [1, false],
    [2, true],
    [STREAM_CAPACITY_FRAMES - 1, true],
    [STREAM_CAPACITY_FRAMES, false],
  ])('answers a write %i frames ahead of the read index with %s', (leadFrameCount, expected) => {
    expect(runMixer('read 10', formatWrite(10 + leadFrameCount, [0.5]))).toBe(expected);
  });

  test('rejects an unknown stream', () => {
    expect(runMixer(formatWrite(2, [0.5], 2))).toBe(false);
  });

  test('plays a write across the end of the ring', () => {
    const write = formatWrite(STREAM_CAPACITY_FRAMES - 1, [0.25, 0.5]);
    const commands = [`read ${STREAM_CAPACITY_FRAMES - 4}`, write, 'read 6'];
    expect(readLeftChannel(...commands)).toEqual([0, 0, 0, 0.25, 0.5, 0]);
  });

  test('does not repeat old frames after an underrun', () => {
    const commands = [formatWrite(2, [0.25]), `read ${STREAM_CAPACITY_FRAMES}`, 'read 4'];
    expect(readLeftChannel(...commands)).toEqual([0, 0, 0, 0]);
  });

  test('does not repeat old frames in the gap before a write', () => {
    const firstCycle = [formatWrite(2, [0.25]), `read ${STREAM_CAPACITY_FRAMES}`];
    const write = formatWrite(STREAM_CAPACITY_FRAMES + 3, [0.5]);
    expect(readLeftChannel(...firstCycle, write, 'read 4')).toEqual([0, 0, 0, 0.5]);
  });

  test('reads no wrong frame while another thread writes', () => {
    expect(runMixer('race 200000')).toBe(0);
  });
});
