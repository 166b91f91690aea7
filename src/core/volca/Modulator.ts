import { createRange } from '../common/numbers';

export const FRAMES_PER_CYCLE = 8;
export const SIGNAL_CHANNEL_COUNT = 2;

/** Symbols 0..7 carry data: bit 0 selects the amplitude, bits 2..1 the phase in quarter turns. */
export const GAP_SYMBOL = 8;
export const START_MARK_SYMBOL = 9;

const SINE_SHAPE = [0, 15446, 21844, 15446, 0, -15446, -21844, -15446];
const LOUD_SHAPE = [0, 19970, 21844, 19970, 0, -19970, -21844, -19970];
const QUIET_SHAPE = [0, 4992, 5461, 4992, 0, -4992, -5461, -4992];

/** The phase reversal of a start mark is rounded off from the frame before it. */
const FRAME_BEFORE_START_MARK = -12871;
const START_MARK_FRAMES = [-5148, -12871, -21844, -15446, 0, 15446, 21844, 15446];

type Cycle = Readonly<{ phase: number; frames: readonly number[] }>;

function createDataCycle(symbol: number): Cycle {
  const phase = symbol >> 1;
  const shape = symbol & 1 ? LOUD_SHAPE : QUIET_SHAPE;
  return { phase, frames: shape.map((_, index) => shape[(index + 2 * phase) % FRAMES_PER_CYCLE]) };
}

const CYCLE_BY_SYMBOL: readonly Cycle[] = [
  ...createRange(8).map(createDataCycle),
  { phase: 0, frames: SINE_SHAPE },
  { phase: 2, frames: START_MARK_FRAMES },
];

/** Returns how far the frames on both sides of a cycle boundary move toward each other. */
function calculateSmoothing(previous: Cycle, next: Cycle): number {
  const quarterTurnCount = (next.phase - previous.phase) & 3;
  const isSmoothed = quarterTurnCount === 1 || (quarterTurnCount === 2 && previous.phase % 2 === 1);
  return isSmoothed ? Math.trunc((next.frames[0] - previous.frames[FRAMES_PER_CYCLE - 1]) / 3) : 0;
}

const SMOOTHING_BY_SYMBOL_PAIR = CYCLE_BY_SYMBOL.map((previous) =>
  CYCLE_BY_SYMBOL.map((next) => calculateSmoothing(previous, next)),
);

/** Turns the symbols of one channel into PCM. Its state carries over from call to call. */
export class Modulator {
  private smoothing = 0;
  private filterOutput = 0;

  constructor(private readonly channelIndex: number) {}

  /** Writes into the interleaved `output`. `symbols` starts with a gap in every call. */
  modulateSymbols(symbols: Uint8Array, output: Int16Array): void {
    const lastFrameIndex = FRAMES_PER_CYCLE - 1;
    const symbolCount = symbols.length;
    let { smoothing, filterOutput } = this;
    let outputIndex = this.channelIndex;
    for (let symbolIndex = 0; symbolIndex < symbolCount; symbolIndex++) {
      const symbol = symbols[symbolIndex];
      const nextSymbol = symbolIndex + 1 < symbolCount ? symbols[symbolIndex + 1] : GAP_SYMBOL;
      const { frames } = CYCLE_BY_SYMBOL[symbol];
      for (let frameIndex = 0; frameIndex <= lastFrameIndex; frameIndex++) {
        let value = frames[frameIndex];
        if (frameIndex === 0) {
          value -= smoothing;
        } else if (frameIndex === lastFrameIndex) {
          smoothing = SMOOTHING_BY_SYMBOL_PAIR[symbol][nextSymbol];
          value = nextSymbol === START_MARK_SYMBOL ? FRAME_BEFORE_START_MARK : value + smoothing;
        }
        filterOutput = ((7 * value + filterOutput) / 8) | 0;
        output[outputIndex] = filterOutput;
        outputIndex += SIGNAL_CHANNEL_COUNT;
      }
    }
    this.smoothing = smoothing;
    this.filterOutput = filterOutput;
  }
}
