import { type Pattern, ROW_COUNT } from '../mod-format/Module';

/** Splits each channel into `segmentCount` runs of rows and returns each run's share of notes, 0..1. */
export function getNoteDensities(pattern: Pattern, segmentCount: number): number[][] {
  const segmentRowCount = ROW_COUNT / segmentCount;
  return pattern[0].map((_, channelIndex) => {
    const densities = new Array<number>(segmentCount).fill(0);
    for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
      if (pattern[rowIndex][channelIndex].period === 0) continue;
      densities[Math.floor(rowIndex / segmentRowCount)] += 1 / segmentRowCount;
    }
    return densities;
  });
}
