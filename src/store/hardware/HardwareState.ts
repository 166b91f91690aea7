import type { StoreApi } from 'zustand/vanilla';

import type { SynthModel } from '../../core/logue/createUnitFile';
import type { FitMethod } from '../../core/logue/fitSample';
import type { Module } from '../../core/mod-format/Module';
import type { PatternMapping } from '../../core/volca/mapPattern';
import type { SamplerModel, TransferPlan } from '../../core/volca/planTransfer';
import type { SignalTiming } from '../../core/volca/syroSignal';
import type { OutputRoute } from '../../services/audio/AudioEngine';

export type HardwareOptions = {
  target: 'sampler' | 'synth';
  samplerContent: 'sample' | 'pattern';
  samplerModel: SamplerModel;
  synthModel: SynthModel;
  /** The checked slots of the module, ascending. */
  sampleNumbers: readonly number[];
  /** The sampler's slot for the first sample. */
  firstSlot: number;
  patternIndex: number;
  /** The sampler's pattern for the first 16 rows, 0..9. */
  firstPatternSlot: number;
  includesSamples: boolean;
  fitMethod: FitMethod;
};

export type JobStatus = 'queued' | 'sending' | 'done' | 'failed';

export type JobFailure =
  'cancelled' | 'screenLeft' | 'routeChanged' | 'interrupted' | 'storageFailed' | 'playbackFailed';

/** The transfer of `plan`. The options that define it are locked while it is queued or sending. */
export type HardwareJob = Readonly<{
  status: JobStatus;
  /** The part of the signal that has been rendered, 0..1. */
  renderProgress: number;
  /** The part of the signal that has played, 0..1. */
  progress: number;
  failure?: JobFailure;
}>;

export type TransferActions = {
  /** Starts the job, or opens the volume check first. Does nothing without a cable. */
  requestTransfer(): void;
  /** Starts the job at any volume. */
  startTransfer(): void;
  dismissVolumeCheck(): void;
  /** Silences a queued or sending job and marks it failed. */
  stopTransfer(failure: JobFailure): void;
  shareSignal(moduleName: string): Promise<void>;
};

export type OscillatorActions = {
  /** Shares one unit file, or a ZIP archive of several. */
  exportOscillators(sampleNumbers: readonly number[], moduleName: string): Promise<void>;
  /** Plays a sample as the synth will, or stops with null. */
  previewOscillator(sampleNumber: number | null): Promise<void>;
};

export type HardwareState = HardwareOptions &
  TransferActions &
  OscillatorActions & {
    /** The module that the user last picked here or opened in the editor. */
    preferredModuleId: string | null;
    /** The Library entry that `module` and `loadError` belong to. */
    moduleId: string | null;
    /** Null while loading and after a failure. */
    module: Module | null;
    loadError: unknown;
    /** Set while the sampler's content is a pattern. */
    mapping: PatternMapping | null;
    plan: TransferPlan;
    /** Null while the samples are being compressed, and for a refused plan. */
    timing: SignalTiming | null;
    outputRoute: OutputRoute;
    /** The output volume, 0..1, while the volume check is open. */
    lowVolume: number | null;
    job: HardwareJob | null;
    /** The checked samples whose unit file has been shared. */
    exportedSampleNumbers: readonly number[];
    previewedSampleNumber: number | null;

    selectModule(moduleId: string): void;
    /** Reads the module, or reads it again for its latest edits. */
    loadModule(moduleId: string): Promise<void>;
    /** Also dismisses a finished job. */
    updateOptions(changes: Partial<HardwareOptions>): void;
    toggleSample(sampleNumber: number): void;
    dismissJob(): void;
    leaveScreen(): void;
  };

export type HardwareStore = StoreApi<HardwareState>;

export function isJobActive({ job }: Pick<HardwareState, 'job'>): boolean {
  return job?.status === 'queued' || job?.status === 'sending';
}

/** The signal is harmfully loud on a speaker, and wireless codecs corrupt it. */
export function isCableRoute(route: OutputRoute): boolean {
  return route === 'wired' || route === 'usb';
}

/** Returns the index in `plan.items` of the item that the signal has reached. */
export function getCurrentItemIndex({ job, timing }: HardwareState): number {
  if (!job || !timing) return 0;
  const index = timing.itemEndProgress.findIndex((endProgress) => job.progress < endProgress);
  return index < 0 ? timing.itemEndProgress.length - 1 : index;
}

/** Returns null for a sample that is not part of a job. */
export function getSampleStatus(state: HardwareState, sampleNumber: number): JobStatus | null {
  const { target, exportedSampleNumbers, job, plan } = state;
  if (target === 'synth') return exportedSampleNumbers.includes(sampleNumber) ? 'done' : null;
  const itemIndex = plan.sampleNumbers.indexOf(sampleNumber);
  if (!job || itemIndex < 0) return null;
  const currentItemIndex = getCurrentItemIndex(state);
  if (itemIndex < currentItemIndex) return 'done';
  return job.status === 'sending' && itemIndex > currentItemIndex ? 'queued' : job.status;
}
