// SYRO is the one-way modem signal that a Korg volca sample receives at its SYNC IN jack.

import { BLOCK_LENGTH, type EncodedItem, serializeItemHeader } from './encodeItems';
import {
  FRAMES_PER_CYCLE,
  GAP_SYMBOL,
  Modulator,
  SIGNAL_CHANNEL_COUNT,
  START_MARK_SYMBOL,
} from './Modulator';
import { createDataPacket, createHeaderPacket } from './packets';

export const SIGNAL_SAMPLE_RATE = 44_100;

const BITS_PER_SYMBOL = 3;
const BITS_PER_CYCLE = BITS_PER_SYMBOL * SIGNAL_CHANNEL_COUNT;

const CycleCount = {
  LeadingGap: 10_000,
  HeaderPacket: 49,
  ShortGap: 35,
  LongGap: 1000,
  DataPacket: 352,
  TrailingGap: 3000,
} as const;

const MAX_BURST_GAP_CYCLE_COUNT = 1000;

/** A gap, which is a steady tone, and the packet that follows it. */
type Burst = { gapCycleCount: number; packet?: Uint8Array };

export type SignalTiming = Readonly<{
  frameCount: number;
  durationSeconds: number;
  /** For each item, the fraction of the signal that has played when the item is complete. */
  itemEndProgress: readonly number[];
}>;

function countItemCycles({ payload, longGapBlockIndices }: EncodedItem): number {
  return (
    CycleCount.LeadingGap +
    CycleCount.HeaderPacket +
    (payload.length / BLOCK_LENGTH) * (CycleCount.ShortGap + CycleCount.DataPacket) +
    longGapBlockIndices.size * (CycleCount.LongGap - CycleCount.ShortGap)
  );
}

export function getSignalTiming(items: readonly EncodedItem[]): SignalTiming {
  let itemCycleCount = 0;
  const itemEndCycles = items.map((item) => (itemCycleCount += countItemCycles(item)));
  const cycleCount = itemCycleCount + CycleCount.TrailingGap;
  const frameCount = cycleCount * FRAMES_PER_CYCLE;
  return {
    frameCount,
    durationSeconds: frameCount / SIGNAL_SAMPLE_RATE,
    itemEndProgress: itemEndCycles.map((endCycle) => endCycle / cycleCount),
  };
}

/** Splits a long gap, so that no burst takes more than a few milliseconds to modulate. */
function* splitBurst(gapCycleCount: number, packet?: Uint8Array): Generator<Burst> {
  let remainingCycleCount = gapCycleCount;
  while (remainingCycleCount > MAX_BURST_GAP_CYCLE_COUNT) {
    yield { gapCycleCount: MAX_BURST_GAP_CYCLE_COUNT };
    remainingCycleCount -= MAX_BURST_GAP_CYCLE_COUNT;
  }
  yield { gapCycleCount: remainingCycleCount, packet };
}

function* listBursts(items: readonly EncodedItem[]): Generator<Burst> {
  for (const [itemIndex, item] of items.entries()) {
    const header = serializeItemHeader(item, itemIndex === items.length - 1);
    yield* splitBurst(CycleCount.LeadingGap, createHeaderPacket(header));
    for (let offset = 0; offset < item.payload.length; offset += BLOCK_LENGTH) {
      const isLongGap = item.longGapBlockIndices.has(offset / BLOCK_LENGTH);
      const packet = createDataPacket(item.payload.subarray(offset, offset + BLOCK_LENGTH));
      yield* splitBurst(isLongGap ? CycleCount.LongGap : CycleCount.ShortGap, packet);
    }
  }
  yield* splitBurst(CycleCount.TrailingGap);
}

/** The channels take turns at the packet's bits, least significant first. */
function getChannelSymbols({ gapCycleCount, packet }: Burst, channelIndex: number): Uint8Array {
  if (!packet) return new Uint8Array(gapCycleCount).fill(GAP_SYMBOL);
  const preamble = [START_MARK_SYMBOL, channelIndex];
  const dataStart = gapCycleCount + preamble.length;
  const dataCycleCount = Math.ceil((packet.length * 8) / BITS_PER_CYCLE);
  const symbols = new Uint8Array(dataStart + dataCycleCount).fill(GAP_SYMBOL);
  symbols.set(preamble, gapCycleCount);
  for (let cycle = 0; cycle < dataCycleCount; cycle++) {
    const bitOffset = cycle * BITS_PER_CYCLE + channelIndex * BITS_PER_SYMBOL;
    // Bytes past the end of the packet count as 0.
    const bits = packet[bitOffset >> 3] | (packet[(bitOffset >> 3) + 1] << 8);
    symbols[dataStart + cycle] = (bits >> (bitOffset & 7)) & 0b111;
  }
  return symbols;
}

/** Yields the signal as interleaved 16-bit stereo blocks of under 0.25 s. */
export function* renderSignalBlocks(items: readonly EncodedItem[]): Generator<Int16Array> {
  const leftModulator = new Modulator(0);
  const rightModulator = new Modulator(1);
  for (const burst of listBursts(items)) {
    const leftSymbols = getChannelSymbols(burst, 0);
    const block = new Int16Array(leftSymbols.length * FRAMES_PER_CYCLE * SIGNAL_CHANNEL_COUNT);
    leftModulator.modulateSymbols(leftSymbols, block);
    rightModulator.modulateSymbols(getChannelSymbols(burst, 1), block);
    yield block;
  }
}
