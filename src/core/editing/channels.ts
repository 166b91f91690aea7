import { type Cell, type ChannelCount, EMPTY_CELL, type Module } from '../mod-format/Module';
import { isCellEmpty } from './cells';

/** Adds empty channels, or removes the last ones with their cells. */
export function resizeChannels(module: Module, channelCount: ChannelCount): Module {
  if (channelCount === module.channelCount) return module;
  const addedCount = channelCount - module.channelCount;
  const addedCells = new Array<Cell>(Math.max(0, addedCount)).fill(EMPTY_CELL);
  const patterns = module.patterns.map((pattern) =>
    pattern.map((row) => (addedCount > 0 ? row.concat(addedCells) : row.slice(0, channelCount))),
  );
  return { ...module, channelCount, patterns };
}

/** Returns the number of non-empty cells that `resizeChannels` would remove. */
export function countDroppedCells(module: Module, channelCount: ChannelCount): number {
  let cellCount = 0;
  for (const row of module.patterns.flat()) {
    for (let channelIndex = channelCount; channelIndex < row.length; channelIndex++) {
      if (!isCellEmpty(row[channelIndex])) cellCount++;
    }
  }
  return cellCount;
}
