import { clampNumber } from '../../core/common/numbers';
import type { Sample } from '../../core/mod-format/Module';
import { snapToZeroCrossing } from '../../core/sampling/analysis/zeroCrossings';
import { type FrameRange, getFullRange, roundToEven } from '../../core/sampling/FrameRange';
import type { Services } from '../../services/Services';
import type { DocumentStore } from '../document/createDocumentStore';
import type { EditorStore } from '../editor/createEditorStore';
import type { SettingsStore } from '../settings/createSettingsStore';
import type { ToastStore } from '../toast/createToastStore';
import { type Replacement, replaceSample } from './replaceSample';
import type { SampleEditorValues } from './SampleEditorState';

/** Half a period at 32 Hz. */
const MAX_SNAP_DISTANCE = 256;

export type SampleEditorDependencies = {
  services: Pick<Services, 'audioShare' | 'fileExchange' | 'system'>;
  toast: ToastStore;
  settings: SettingsStore;
  document: DocumentStore;
  editor: EditorStore;
};

/** What each group of actions receives. */
export type SampleEditorContext = SampleEditorDependencies & {
  get(): SampleEditorValues;
  set(changes: Partial<SampleEditorValues>): void;
};

export function getCurrentSample({
  document,
  editor,
}: Pick<SampleEditorContext, 'document' | 'editor'>): Sample {
  return document.getState().module.samples[editor.getState().sampleNumber - 1];
}

export function commitCurrentSample(
  { document, editor }: SampleEditorContext,
  sample: Sample,
  mergeKey?: unknown,
): void {
  document.getState().commitSample(editor.getState().sampleNumber, sample, mergeKey);
}

/** Returns undefined when there is no selection or only a cursor. */
export function getSelectedRange({ selection }: SampleEditorValues): FrameRange | undefined {
  return selection && selection.end > selection.start ? selection : undefined;
}

export function getEditRange(context: SampleEditorContext): FrameRange {
  return getSelectedRange(context.get()) ?? getFullRange(getCurrentSample(context).data);
}

/** Turns a touched position into an even offset inside the current sample. */
export function snapOffset(context: SampleEditorContext, offset: number): number {
  const { data } = getCurrentSample(context);
  const evenOffset = clampNumber(roundToEven(offset), 0, data.length);
  return context.get().isSnapEnabled
    ? snapToZeroCrossing(data, evenOffset, MAX_SNAP_DISTANCE)
    : evenOffset;
}

/** Like `commitCurrentSample`, with a toast that offers Undo. */
export function replaceCurrentSample(
  context: SampleEditorContext,
  replacement: Replacement,
  message: string,
): void {
  replaceSample(context, context.editor.getState().sampleNumber, replacement, message);
}
