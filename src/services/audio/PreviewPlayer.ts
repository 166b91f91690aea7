import type { Sample } from '../../core/mod-format/Module';
import { createMixer } from '../../core/playback/Mixer';
import { MIN_REWIND_INTERVAL_MS, type PlaybackScheduler } from './PlaybackScheduler';
import { type PreviewControls, type PreviewNote, PreviewSource } from './PreviewSource';

/** Bounds the rendering work when note-off messages get lost. The oldest note gives way. */
export const MAX_PREVIEW_COUNT = 8;

type PreviewSettings = Omit<PreviewControls, 'heldNotes'>;

/** Plays single notes on the preview stream. */
export class PreviewPlayer {
  private readonly controls: PreviewControls;

  /** `onChange` receives the ids of the sounding previews. */
  constructor(
    private readonly scheduler: PlaybackScheduler,
    settings: PreviewSettings,
    private readonly onChange: (previewIds: string[]) => void,
  ) {
    this.controls = { ...settings, heldNotes: new Map() };
    scheduler.engine.addListener('progress', () => this.removeEndedPreviews());
    scheduler.engine.addListener('interruption', () => this.stopAllPreviews());
  }

  /** Throws `AudioOutputError`. */
  startPreview(previewId: string, note: PreviewNote): void {
    const { heldNotes, sound } = this.controls;
    const { preview: stream, sampleRate } = this.scheduler.startOutput();
    if (!this.getAudibleSource()) {
      stream.replaceSource(new PreviewSource(createMixer(sampleRate, sound), this.controls), false);
    }
    heldNotes.delete(previewId);
    const [oldestId] = heldNotes.keys();
    if (heldNotes.size === MAX_PREVIEW_COUNT) heldNotes.delete(oldestId);
    heldNotes.set(previewId, { note });
    this.requestRewind(0);
    this.reportPreviewIds();
  }

  stopPreview(previewId: string): void {
    if (!this.controls.heldNotes.delete(previewId)) return;
    this.requestRewind(0);
    this.reportPreviewIds();
  }

  stopAllPreviews(): void {
    for (const previewId of [...this.controls.heldNotes.keys()]) this.stopPreview(previewId);
  }

  /** Continues a preview in an edited sample. */
  updateSample(previewId: string, sample: Sample): void {
    const heldNote = this.controls.heldNotes.get(previewId);
    if (!heldNote || heldNote.note.sample === sample) return;
    heldNote.note = { ...heldNote.note, sample };
    this.requestRewind(MIN_REWIND_INTERVAL_MS);
  }

  updateSettings(changes: Partial<PreviewSettings>): void {
    Object.assign(this.controls, changes);
    this.requestRewind(MIN_REWIND_INTERVAL_MS);
  }

  /** The audible byte index of the newest preview. */
  getPlayhead(): number | null {
    const heldNote = [...this.controls.heldNotes.values()].pop();
    if (!heldNote) return null;
    const voice = this.getAudibleSource()?.voices.get(heldNote);
    if (!voice) return heldNote.note.range?.start ?? 0;
    return voice.isActive ? Math.floor(voice.position) : null;
  }

  private getAudibleSource(): PreviewSource | undefined {
    return this.scheduler.output?.preview.locateTime(this.scheduler.engine.getTimeMs())?.after;
  }

  private removeEndedPreviews(): void {
    for (const [previewId, heldNote] of this.controls.heldNotes) {
      if (this.getAudibleSource()?.voices.get(heldNote)?.isActive !== false) continue;
      this.controls.heldNotes.delete(previewId);
      this.reportPreviewIds();
    }
  }

  private requestRewind(minIntervalMs: number): void {
    this.scheduler.output?.preview.requestRewind(minIntervalMs);
    this.scheduler.scheduleUpdate();
  }

  private reportPreviewIds(): void {
    this.onChange([...this.controls.heldNotes.keys()]);
  }
}
