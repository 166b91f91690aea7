import { formatTwoDigits } from '../../core/common/formatting';
import type { Job } from '../../core/common/Job';
import { UNIT_FORMATS } from '../../core/logue/createUnitFile';
import { exportUnit, exportUnitArchive } from '../../core/logue/exportUnits';
import { createFitPreview } from '../../core/logue/fitSample';
import { MAX_VOLUME } from '../../core/mod-format/Module';
import { CancellationError, runSlicedJob } from '../../services/jobs/runSlicedJob';
import { createSafeFileName } from '../../services/storage/fileNames';
import type { AudioExportStore } from '../audio-export/createAudioExportStore';
import type { PlaybackStore } from '../playback/createPlaybackStore';
import { getExportedSampleName } from './getExportedSampleName';
import type { HardwareStore, OscillatorActions } from './HardwareState';

const PREVIEW_ID = 'oscillator';

/** With `application/zip`, receiving apps append `.zip` to a unit file's name. */
const UNIT_MIME_TYPE = 'application/octet-stream';
const ZIP_MIME_TYPE = 'application/zip';

type Dependencies = { playback: PlaybackStore; audioExport: AudioExportStore };

export function createOscillatorActions(
  { getState, setState }: HardwareStore,
  { playback, audioExport }: Dependencies,
): OscillatorActions {
  let previewController = new AbortController();
  let isExporting = false;

  playback.subscribe(({ previewIds }, previous) => {
    const hasEnded = previous.previewIds.includes(PREVIEW_ID) && !previewIds.includes(PREVIEW_ID);
    if (hasEnded) setState({ previewedSampleNumber: null });
  });

  function shareResult(fileName: string, mimeType: string, job: Job<Uint8Array>): Promise<boolean> {
    return audioExport.getState().shareContent(fileName, mimeType, function* (appendBytes) {
      appendBytes(yield* job);
    });
  }

  return {
    async exportOscillators(sampleNumbers, moduleName) {
      const state = getState();
      const { module, synthModel, exportedSampleNumbers } = state;
      if (!module || isExporting) return;
      const entries = sampleNumbers.map((sampleNumber) => {
        const name = getExportedSampleName(module, sampleNumber);
        const sample = { ...module.samples[sampleNumber - 1], name };
        const stem = `${formatTwoDigits(sampleNumber)} ${name}`;
        return { sample, fileName: createSafeFileName(stem, UNIT_FORMATS[synthModel].extension) };
      });
      const archiveName = createSafeFileName(`${moduleName} oscillators`, 'zip');
      isExporting = true;
      const isShared = await (entries.length === 1
        ? shareResult(entries[0].fileName, UNIT_MIME_TYPE, exportUnit(entries[0].sample, state))
        : shareResult(archiveName, ZIP_MIME_TYPE, exportUnitArchive(entries, state)));
      isExporting = false;
      if (!isShared) return;
      setState({ exportedSampleNumbers: [...exportedSampleNumbers, ...sampleNumbers] });
    },

    async previewOscillator(sampleNumber) {
      const { module, fitMethod } = getState();
      previewController.abort();
      previewController = new AbortController();
      playback.getState().stopPreview(PREVIEW_ID);
      setState({ previewedSampleNumber: sampleNumber });
      if (sampleNumber === null || !module) return;
      try {
        const job = createFitPreview(module.samples[sampleNumber - 1], fitMethod);
        const sample = await runSlicedJob(job, { signal: previewController.signal });
        playback.getState().startPreview(PREVIEW_ID, { sample, volume: MAX_VOLUME });
      } catch (error) {
        if (!(error instanceof CancellationError)) throw error;
      }
    },
  };
}
