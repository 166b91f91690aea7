import { formatTwoDigits } from '../../core/common/formatting';
import { getSampleLabel } from '../../core/mod-format/getSampleLabel';
import { EMPTY_SAMPLE, MAX_SAMPLE_NAME_LENGTH } from '../../core/mod-format/Module';
import { normalizeName } from '../../core/mod-format/names';
import { encodeSampleAsWav, encodeSampleForClipboard } from '../../core/sampling/exportSample';
import { findFreeSlot } from '../../core/sampling/findFreeSlot';
import { renderRangeToSample } from '../../core/sampling/renderRangeToSample';
import { WAV_MIME_TYPE, writeTemporaryFile } from '../../services/export/FileContent';
import { type JobOptions, runSlicedJob } from '../../services/jobs/runSlicedJob';
import {
  importAudio,
  MAX_AUDIO_FILE_SIZE,
  readAudioFile,
} from '../../services/sampling/importAudio';
import { shareBytes } from '../../services/storage/FileExchange';
import { createSafeFileName } from '../../services/storage/fileNames';
import { type Replacement, replaceSample } from './replaceSample';
import {
  commitCurrentSample,
  getCurrentSample,
  replaceCurrentSample,
  type SampleEditorContext,
} from './SampleEditorContext';
import type { SlotActions } from './SampleEditorState';
import { SAMPLE_TOASTS } from './sampleMessages';
import type { TaskRunner } from './TaskRunner';

const CLIPBOARD_SAMPLE_NAME = 'Pasted audio';

export function createSlotActions(context: SampleEditorContext, tasks: TaskRunner): SlotActions {
  const { services, document, editor, settings } = context;
  const { audioShare, fileExchange } = services;
  const { showToast } = context.toast.getState();

  function fillSlot(replacement: Replacement, sampleNumber = editor.getState().sampleNumber): void {
    const message = `“${getSampleLabel(replacement.sample)}” is in slot ${formatTwoDigits(sampleNumber)}`;
    replaceSample(context, sampleNumber, replacement, message);
  }

  function getWavFileName(): string {
    return createSafeFileName(getCurrentSample(context).name, 'wav');
  }

  async function importFile(options: Required<JobOptions>): Promise<void> {
    const [file] = await fileExchange.pickFiles({ allowsMultiple: false });
    if (!file) return;
    options.onProgress(0);
    const bytes = await readAudioFile(file);
    fillSlot(await importAudio(services, { fileName: file.name, bytes }, options));
  }

  async function pasteAudio(options: Required<JobOptions>): Promise<void> {
    const { fileName, bytes } = await audioShare.pasteAudioFile(MAX_AUDIO_FILE_SIZE);
    options.onProgress(0);
    const file = { fileName: fileName ?? CLIPBOARD_SAMPLE_NAME, bytes };
    fillSlot(await importAudio(services, file, options));
  }

  async function copyAudio(options: JobOptions): Promise<void> {
    const job = encodeSampleForClipboard(getCurrentSample(context));
    const file = await writeTemporaryFile(
      fileExchange,
      getWavFileName(),
      function* (appendBytes) {
        appendBytes(yield* job);
      },
      options,
    );
    await audioShare.copyAudioFile(file.uri).finally(() => file.deleteFile());
    showToast({ kind: 'success', message: 'Copied to the audio clipboard' });
  }

  function shareAudio(): Promise<void> {
    const bytes = encodeSampleAsWav(getCurrentSample(context));
    return shareBytes(fileExchange, getWavFileName(), bytes, WAV_MIME_TYPE);
  }

  async function renderSelection(options: JobOptions): Promise<void> {
    const { module } = document.getState();
    const { selection: range, patternIndex, position } = editor.getState();
    if (!range) return showToast(SAMPLE_TOASTS.nothingToRender);
    const sampleNumber = findFreeSlot(module);
    if (sampleNumber === undefined) return showToast(SAMPLE_TOASTS.noFreeSlot);

    const rows = [range.firstRowIndex, range.lastRowIndex].map(formatTwoDigits).join('-');
    const name = `Pattern ${formatTwoDigits(patternIndex)} rows ${rows}`;
    const { soundModel } = settings.getState();
    const job = renderRangeToSample(module, { patternIndex, position, range, soundModel, name });
    const result = await runSlicedJob(job, options);
    if (result) fillSlot(result, sampleNumber);
    else showToast(SAMPLE_TOASTS.nothingToRender);
  }

  return {
    setSampleField(field, value, mergeKey) {
      const sample = getCurrentSample(context);
      if (sample[field] !== value)
        commitCurrentSample(context, { ...sample, [field]: value }, mergeKey);
    },
    renameSample(text) {
      const sample = getCurrentSample(context);
      const name = normalizeName(text, MAX_SAMPLE_NAME_LENGTH);
      if (name !== sample.name)
        replaceCurrentSample(context, { sample: { ...sample, name } }, 'Sample renamed');
    },
    clearSlot() {
      const message = `Slot ${formatTwoDigits(editor.getState().sampleNumber)} cleared`;
      replaceCurrentSample(context, { sample: EMPTY_SAMPLE }, message);
    },
    loadSample: (sample) => fillSlot({ sample }),
    importFile: () =>
      tasks.runTask(
        { title: 'Importing', failureMessage: 'Could not import the file' },
        importFile,
      ),
    pasteFromAudioClipboard: () =>
      tasks.runTask({ title: 'Pasting', failureMessage: 'Could not paste audio' }, pasteAudio),
    copyToAudioClipboard: () =>
      tasks.runTask({ title: 'Copying', failureMessage: 'Could not copy the sample' }, copyAudio),
    shareAsWav: () =>
      tasks.runTask({ title: 'Sharing', failureMessage: 'Could not share the sample' }, shareAudio),
    renderSelectionToSample: () =>
      tasks.runTask(
        { title: 'Rendering', failureMessage: 'Could not render the rows' },
        renderSelection,
      ),
  };
}
