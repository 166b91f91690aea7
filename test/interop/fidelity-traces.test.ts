import { wrapNumber } from '../../src/core/common/numbers';
import { Effect, ExtendedEffect } from '../../src/core/mod-format/Effect';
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

/** Describes the tick that `sequencer` has just played on one channel, as libxmp logs it. */
function describeChannel({ flow, playedTickCount, channels, samples }, channelIndex) {
  const { voice, cell, period: basePeriod, sampleNumber } = channels[channelIndex];
  const { period, volume, position, panning, sampleIndex } = voice;
  return {
    identity: { rowIndex: flow.rowIndex, tick: playedTickCount - 1, channelIndex, panning },
    // During a sample swap, the log can name the queued sample; the position tells which one sounds.
    sampleNumbers: [sampleIndex, sampleNumber],
    period,
    volume,
    position,
    loopLength: samples[sampleIndex].loopLength,
    isRetriggerWithoutNote:
      cell.period === 0 &&
      cell.effect === Effect.Extended &&
      cell.parameter >> 4 === ExtendedEffect.Retrigger,
    isWrappedArpeggio: cell.effect === Effect.Arpeggio && (period === 0 || period > basePeriod),
  };
}

function recordTrace(module, durationMs) {
  const sequencer = createSequencer(module);
  const positionDrifts = [];
  const lines = [];
  for (let timeMs = 0; timeMs < durationMs - ROUNDING_TOLERANCE;) {
    playTick(sequencer);
    // libxmp applies a BPM change one tick earlier than ProTracker.
    const seconds = getTickSeconds(sequencer.flow.bpm);
    timeMs += 1000 * seconds;
    sequencer.channels.forEach(({ voice, isTriggered }, channelIndex) => {
      const line = describeChannel(sequencer, channelIndex);
      const positionDrift = isTriggered ? 0 : positionDrifts[channelIndex];
      const pitchError = getPeriodTolerance(voice.period) / voice.period;
      const tickDrift = line.isWrappedArpeggio
        ? Infinity
        : seconds * getBytesPerSecond(voice) * pitchError;
      positionDrifts[channelIndex] = positionDrift + tickDrift;
      advanceVoice(voice, sequencer.samples, seconds);
      if (voice.isActive) lines.push({ ...line, timeMs, positionDrift });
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
    actual.sampleNumbers.includes(expected.sampleNumber) &&
    Math.abs(actual.timeMs - expected.timeMs) <= ROUNDING_TOLERANCE &&
    Math.abs(actual.period - expected.period) <= getPeriodTolerance(expected.period) &&
    Math.abs(actual.volume - expected.volume) <= 1 &&
    getPositionError(expected, actual) <= ROUNDING_TOLERANCE + actual.positionDrift
  );
}

/** The log drops a channel whose sample has ended, also while `E9x` without a note repeats it. */
function isOmitted(line, expectedLines) {
  const isSameLine = ({ identity, timeMs }) =>
    identity.channelIndex === line.identity.channelIndex &&
    Math.abs(timeMs - line.timeMs) <= ROUNDING_TOLERANCE;
  return line.isRetriggerWithoutNote && !expectedLines.some(isSameLine);
}

const TRACE_FILES = readManifest('conformance/').filter(({ file }) => file.endsWith('.data'));

test.each(TRACE_FILES)('each tick matches $file', ({ file }) => {
  const expectedLines = readTrace(file);
  const module = parseModule(readCorpusFile(file.replace(/data$/, 'mod')));

  const actualLines = recordTrace(module, expectedLines.at(-1).timeMs).filter(
    (line) => !isOmitted(line, expectedLines),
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
