import { zipSync } from 'fflate';

import { type Job, scaleJobProgress } from '../common/Job';
import type { Sample } from '../mod-format/Module';
import { createUnitFile, type SynthModel } from './createUnitFile';
import { type FitMethod, fitSample } from './fitSample';

type UnitOptions = Readonly<{ synthModel: SynthModel; fitMethod: FitMethod }>;

export function* exportUnit(sample: Sample, options: UnitOptions): Job<Uint8Array> {
  const fittedSample = yield* fitSample(sample, options.fitMethod);
  yield 1;
  return createUnitFile(fittedSample, sample.name, options.synthModel);
}

/** Returns a ZIP archive with one unit file per entry. */
export function* exportUnitArchive(
  entries: readonly Readonly<{ fileName: string; sample: Sample }>[],
  options: UnitOptions,
): Job<Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (const [index, { fileName, sample }] of entries.entries()) {
    const job = exportUnit(sample, options);
    files[fileName] = yield* scaleJobProgress(
      job,
      index / entries.length,
      (index + 1) / entries.length,
    );
  }
  // Unit files are compressed already.
  return zipSync(files, { level: 0 });
}
