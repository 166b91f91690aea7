import { createStore, type StoreApi } from 'zustand/vanilla';

import { formatTwoDigits } from '../../core/common/formatting';
import type { Module } from '../../core/mod-format/Module';
import { serializeModule } from '../../core/mod-format/serializeModule';
import { MAX_DURATION_SECONDS } from '../../core/playback/songTiming';
import {
  type FileContent,
  WAV_MIME_TYPE,
  writeTemporaryFile,
} from '../../services/export/FileContent';
import { prepareSongWav, type SongWav } from '../../services/export/prepareSongWav';
import { CancellationError } from '../../services/jobs/runSlicedJob';
import type { Services } from '../../services/Services';
import { shareBytes, type TemporaryFile } from '../../services/storage/FileExchange';
import { createModuleFileName, createSafeFileName } from '../../services/storage/fileNames';
import type { SettingsStore } from '../settings/createSettingsStore';
import type { ToastStore } from '../toast/createToastStore';
import { describeExportError } from './exportMessages';

export const MAX_CLIPBOARD_MINUTES = 6;
const MAX_WAV_MINUTES = MAX_DURATION_SECONDS / 60;
const MODULE_MIME_TYPE = 'audio/x-mod';

/** The whole song, or one pattern of it. */
type ExportSource = Readonly<{ module: Module; name: string; patternIndex?: number }>;

export type AudioExportState = {
  /** The file that is being written. `progress` is 0..1, in whole percents. */
  activeExport: Readonly<{ fileName: string; progress: number }> | null;

  // These report their own failure and resolve to whether the file was delivered.
  shareModule(source: ExportSource): Promise<boolean>;
  shareAudio(source: ExportSource): Promise<boolean>;
  copyAudio(source: ExportSource): Promise<boolean>;
  /** Writes any `content`, with progress and cancellation, then opens the share sheet. */
  shareContent(fileName: string, mimeType: string, content: FileContent): Promise<boolean>;
  cancelExport(): void;
};

export type AudioExportStore = StoreApi<AudioExportState>;

type Dependencies = {
  services: Pick<Services, 'fileExchange' | 'audioShare'>;
  settings: SettingsStore;
  toast: ToastStore;
};

function getWavFileName({ name, patternIndex }: ExportSource): string {
  const suffix = patternIndex === undefined ? '' : ` pattern ${formatTwoDigits(patternIndex)}`;
  return createSafeFileName(name + suffix, 'wav');
}

export function createAudioExportStore({
  services: { fileExchange, audioShare },
  settings,
  toast,
}: Dependencies): AudioExportStore {
  const { showToast } = toast.getState();
  let abortController = new AbortController();

  function prepareWav({ module, patternIndex }: ExportSource, maxMinutes: number): SongWav {
    const { soundModel, stereoWidth } = settings.getState();
    const pattern =
      patternIndex === undefined
        ? undefined
        : { patternIndex, position: Math.max(module.orders.indexOf(patternIndex), 0) };
    const maxDurationSeconds = maxMinutes * 60;
    return prepareSongWav(module, { soundModel, stereoWidth, pattern, maxDurationSeconds });
  }

  async function runExport(deliverFile: () => Promise<void>): Promise<boolean> {
    try {
      await deliverFile();
      return true;
    } catch (error) {
      if (!(error instanceof CancellationError)) {
        showToast({ kind: 'error', ...describeExportError(error) });
      }
      return false;
    }
  }

  return createStore<AudioExportState>()((set, get) => {
    async function writeFile(fileName: string, content: FileContent): Promise<TemporaryFile> {
      get().cancelExport();
      const { signal } = abortController;
      const onProgress = (exactProgress: number): void => {
        const progress = Math.floor(exactProgress * 100) / 100;
        if (progress === get().activeExport?.progress) return;
        set({ activeExport: { fileName, progress } });
      };
      try {
        return await writeTemporaryFile(fileExchange, fileName, content, { signal, onProgress });
      } finally {
        if (!signal.aborted) set({ activeExport: null });
      }
    }

    async function shareFile(
      fileName: string,
      mimeType: string,
      content: FileContent,
    ): Promise<void> {
      const file = await writeFile(fileName, content);
      await fileExchange.shareFile(file.uri, mimeType);
    }

    async function shareAudio(source: ExportSource): Promise<void> {
      const { content, isTruncated } = prepareWav(source, MAX_WAV_MINUTES);
      await shareFile(getWavFileName(source), WAV_MIME_TYPE, content);
      if (isTruncated) {
        showToast({ kind: 'warning', message: `Exported the first ${MAX_WAV_MINUTES} minutes` });
      }
    }

    async function copyAudio(source: ExportSource): Promise<void> {
      const { content, isTruncated } = prepareWav(source, MAX_CLIPBOARD_MINUTES);
      const file = await writeFile(getWavFileName(source), content);
      await audioShare.copyAudioFile(file.uri).finally(() => file.deleteFile());
      showToast(
        isTruncated
          ? {
              kind: 'warning',
              message: `Copied the first ${MAX_CLIPBOARD_MINUTES} minutes`,
              detail: 'The audio clipboard holds no more. Export a WAV file for the rest.',
            }
          : { kind: 'success', message: 'Copied to the audio clipboard' },
      );
    }

    function shareModule({ module, name }: ExportSource): Promise<void> {
      const fileName = createModuleFileName(name);
      return shareBytes(fileExchange, fileName, serializeModule(module), MODULE_MIME_TYPE);
    }

    return {
      activeExport: null,
      shareModule: (source) => runExport(() => shareModule(source)),
      shareAudio: (source) => runExport(() => shareAudio(source)),
      copyAudio: (source) => runExport(() => copyAudio(source)),
      shareContent: (fileName, mimeType, content) =>
        runExport(() => shareFile(fileName, mimeType, content)),
      cancelExport() {
        abortController.abort();
        abortController = new AbortController();
        set({ activeExport: null });
      },
    };
  });
}
