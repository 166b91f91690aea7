import type { Module } from '../mod-format/Module';
import { ModuleFormatError } from '../mod-format/ModuleFormatError';
import { parseModule } from '../mod-format/parseModule';
import { getInitialTempo } from '../mod-format/tempo';
import { getSongTiming } from '../playback/songTiming';
import { createCover } from './createCover';
import type { ModuleSummary } from './LibraryEntry';
import { foldText } from './queryEntries';

/** Returns null when `bytes` is not a supported module. */
export function summarizeModuleFile(bytes: Uint8Array): ModuleSummary | null {
  try {
    return summarizeModule(parseModule(bytes));
  } catch (error) {
    if (error instanceof ModuleFormatError) return null;
    throw error;
  }
}

function summarizeModule(module: Module): ModuleSummary {
  const names = [module.name, ...module.samples.map((sample) => sample.name)];
  return {
    name: module.name,
    channelCount: module.channelCount,
    patternCount: module.patterns.length,
    bpm: getInitialTempo(module).bpm,
    durationSeconds: getSongTiming(module).durationSeconds,
    searchText: foldText(names.join(' ').replace(/ +/g, ' ')),
    cover: createCover(module),
  };
}
