import { wrapNumber } from '../../src/core/common/numbers';
import { Effect } from '../../src/core/mod-format/Effect';
import { parseModule } from '../../src/core/mod-format/parseModule';
import { createSequencer, playTick } from '../../src/core/playback/Sequencer';
import { getTickSeconds } from '../../src/core/playback/SongFlow';
import { advanceVoice, getBytesPerSecond } from '../../src/core/playback/Voice';
import { readCorpusFile, readManifest } from './corpus';

/** libxmp rounds times and positions down. */
const ROUNDING_TOLERANCE = 2;

/** libxmp computes its periods from a formula. */
function getPeriodTolerance(period) {
  return Math.max(1, 0.005 * period);
}

function readTrace(file) {
  const lines = Buffer.from(readCorpusFile(file)).toString().trim().split('\n');
  return lines.map((line) => {
    const columns = line.split(' ').map(Number);
    const [timeMs, rowIndex, tick, channelIndex, period, , sampleIndex, volume, pan, position] =
      columns;
    const identity = { rowIndex, tick, channelIndex, panning: Math.sign(pan) };
    return {
      identity,
      timeMs,
      sampleNumber: sampleIndex + 1,
      period: period / 4096,
      volume: volume / 16,
      position,
    };
  });
}

/** The log names a sample once it is started or queued, which an empty slot never is. */
function getLatestSampleNumber(
  { sampleNumber, delayedPeriod, isTriggered },
  samples,
  previousLine,
) {
  const isWaiting = delayedPeriod !== 0 && !isTriggered;
  const isEmpty = samples[sampleNumber].data.length === 0;
  return isWaiting || isEmpty ? previousLine?.sampleNumber : sampleNumber;
}

/** Describes the tick that `sequencer` has just played on one channel, as libxmp logs it. */
function describeChannel({ flow, playedTickCount, channels, samples }, channelIndex, previousLine) {
  const channel = channels[channelIndex];
  const { period, volume, position, panning, sampleIndex } = channel.voice;
  const isWrappedArpeggio =
    channel.cell.effect === Effect.Arpeggio && (period === 0 || period > channel.period);
  const byteCount = getTickSeconds(flow.bpm) * getBytesPerSecond(channel.voice);
  const positionDrift = channel.isTriggered ? 0 : previousLine?.nextPositionDrift;
  const tickDrift = isWrappedArpeggio
    ? Infinity
    : (byteCount * getPeriodTolerance(period)) / period;
  return {
    identity: { rowIndex: flow.rowIndex, tick: playedTickCount - 1, channelIndex, panning },
    sampleNumber: getLatestSampleNumber(channel, samples, previousLine),
    period,
    volume,
    position,
    positionDrift,
    nextPositionDrift: positionDrift + tickDrift,
    loopLength: samples[sampleIndex].loopLength,
    isWrappedArpeggio,
  };
}

function recordTrace(module, durationMs) {
  const sequencer = createSequencer(module);
  const latestLines = [];
  const lines = [];
  for (let timeMs = 0; timeMs < durationMs - ROUNDING_TOLERANCE;) {
    playTick(sequencer);
    // libxmp applies a BPM change one tick earlier than ProTracker.
    const seconds = getTickSeconds(sequencer.flow.bpm);
    timeMs += 1000 * seconds;
    sequencer.channels.forEach(({ voice }, index) => {
      latestLines[index] = describeChannel(sequencer, index, latestLines[index]);
      advanceVoice(voice, sequencer.samples, seconds);
      if (voice.isActive) lines.push({ ...latestLines[index], timeMs });
    });
  }
  return lines;
}

function getPositionError(expected, { position, loopLength }) {
  const error = Math.abs(position - expected.position);
  if (loopLength === 0) return error;
  return Math.min(wrapNumber(error, loopLength), wrapNumber(-error, loopLength));
}

function isWithinTolerance(expected, actual) {
  return (
    actual.sampleNumber === expected.sampleNumber &&
    Math.abs(actual.timeMs - expected.timeMs) <= ROUNDING_TOLERANCE &&
    Math.abs(actual.period - expected.period) <= getPeriodTolerance(expected.period) &&
    Math.abs(actual.volume - expected.volume) <= 1 &&
    getPositionError(expected, actual) <= ROUNDING_TOLERANCE + actual.positionDrift
  );
}

/**
 * This cell is an `E91` without a note. Unlike ProTracker, libxmp does not retrigger on its tick 0,
 * so the sample ends and the log drops the channel. The file's audio target covers the cell.
 */
function isMissingFromLog(file, { rowIndex, channelIndex }) {
  return file === 'conformance/DelayBreak.data' && rowIndex === 1 && channelIndex === 0;
}

const TRACE_FILES = readManifest('conformance/').filter(({ file }) => file.endsWith('.data'));

test.each(TRACE_FILES)('each tick matches $file', ({ file }) => {
  const expectedLines = readTrace(file);
  const module = parseModule(readCorpusFile(file.replace(/data$/, 'mod')));

  const actualLines = recordTrace(module, expectedLines.at(-1).timeMs).filter(
    (line) => !isMissingFromLog(file, line.identity),
  );

  expect(actualLines.map((line) => line.identity)).toEqual(
    expectedLines.map((line) => line.identity),
  );
  const mismatches = actualLines
    .map((actual, index) => ({ actual, expected: expectedLines[index] }))
    .filter(
      ({ actual, expected }) => !actual.isWrappedArpeggio && !isWithinTolerance(expected, actual),
    );
  expect(mismatches).toEqual([]);
});
