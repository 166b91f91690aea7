import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { SYNTH_MODELS } from '../../core/logue/createUnitFile';
import type { Module } from '../../core/mod-format/Module';
import { encodeItems } from '../../core/volca/encodeItems';
import { mapPattern } from '../../core/volca/mapPattern';
import { planTransfer, SAMPLER_MODELS, type TransferPlan } from '../../core/volca/planTransfer';
import { getSignalTiming } from '../../core/volca/syroSignal';
import { CancellationError, runSlicedJob } from '../../services/jobs/runSlicedJob';
import type { Services } from '../../services/Services';
import { StoredRecord } from '../../services/system/StoredRecord';
import type { DocumentStore } from '../document/createDocumentStore';
import type { LibraryStore } from '../library/createLibraryStore';
import type { ToastStore } from '../toast/createToastStore';
import { createOscillatorActions } from './createOscillatorActions';
import { createTransferActions, type TransferDependencies } from './createTransferActions';
import {
  type HardwareOptions,
  type HardwareState,
  type HardwareStore,
  isJobActive,
} from './HardwareState';

export type { HardwareStore };

type Dependencies = TransferDependencies & {
  services: Pick<Services, 'keyValueStorage'>;
  document: DocumentStore;
  library: LibraryStore;
  toast: ToastStore;
};

const MODELS_SCHEMA = z.object({
  samplerModel: z.enum(SAMPLER_MODELS).catch('volca sample'),
  synthModel: z.enum(SYNTH_MODELS).catch('nutekt-digital'),
});

const DEFAULT_OPTIONS: HardwareOptions = {
  ...MODELS_SCHEMA.parse({}),
  target: 'sampler',
  samplerContent: 'sample',
  sampleNumbers: [],
  firstSlot: 0,
  patternIndex: 0,
  firstPatternSlot: 0,
  includesSamples: true,
  fitMethod: 'downsample',
};

function createPlan(
  module: Module | null,
  options: HardwareOptions,
): Pick<HardwareState, 'mapping' | 'plan'> {
  const { samplerModel, firstSlot, sampleNumbers, firstPatternSlot, includesSamples } = options;
  const isPattern = options.target === 'sampler' && options.samplerContent === 'pattern';
  const mapping = module && isPattern ? mapPattern(module, options.patternIndex) : null;
  const content = mapping ? { mapping, firstPatternSlot, includesSamples } : { sampleNumbers };
  const samples = module?.samples ?? [];
  return { mapping, plan: planTransfer({ samples, model: samplerModel, firstSlot, content }) };
}

/** Drops the samples and the pattern that an edit has removed from `module`. */
function limitSelection(module: Module, options: HardwareOptions): Partial<HardwareOptions> {
  return {
    sampleNumbers: options.sampleNumbers.filter(
      (number) => module.samples[number - 1].data.length > 0,
    ),
    patternIndex: Math.min(options.patternIndex, module.patterns.length - 1),
  };
}

export function createHardwareStore(dependencies: Dependencies): HardwareStore {
  const { services, document, library, toast } = dependencies;
  const modelsRecord = new StoredRecord(services.keyValueStorage, 'hardware', MODELS_SCHEMA);
  let timingController = new AbortController();

  async function measurePlan({ items, refusal }: TransferPlan): Promise<void> {
    timingController.abort();
    timingController = new AbortController();
    const { signal } = timingController;
    if (refusal || store.getState().target !== 'sampler') return;
    try {
      const encodedItems = await runSlicedJob(encodeItems(items), { signal });
      if (!signal.aborted) store.setState({ timing: getSignalTiming(encodedItems) });
    } catch (error) {
      if (!(error instanceof CancellationError)) throw error;
    }
  }

  function updatePlan(changes: Partial<HardwareState>): void {
    const state = { ...store.getState(), ...changes };
    const { mapping, plan } = createPlan(state.module, state);
    store.setState({ ...changes, mapping, plan, timing: null });
    void measurePlan(plan);
  }

  function saveModels(): void {
    modelsRecord.writeFields(store.getState()).catch(() => {
      toast.getState().showToast({ kind: 'error', message: 'The model could not be saved' });
    });
  }

  const store = createStore<HardwareState>()((set, get, api) => ({
    ...DEFAULT_OPTIONS,
    ...createPlan(null, DEFAULT_OPTIONS),
    ...createTransferActions(api, dependencies),
    ...createOscillatorActions(api, dependencies),
    preferredModuleId: null,
    moduleId: null,
    module: null,
    loadError: null,
    timing: null,
    outputRoute: services.audioEngine.getOutputRoute(),
    lowVolume: null,
    job: null,
    exportedSampleNumbers: [],
    previewedSampleNumber: null,

    selectModule: (preferredModuleId) => set({ preferredModuleId }),
    async loadModule(moduleId) {
      if (moduleId !== get().moduleId) {
        get().dismissJob();
        updatePlan({ moduleId, module: null, sampleNumbers: [], patternIndex: 0 });
      }
      // Pinning the module keeps a newer Library entry from replacing it during a transfer.
      set({ preferredModuleId: moduleId, loadError: null });
      try {
        const module = await library.getState().readModule(moduleId);
        if (moduleId !== get().moduleId || isJobActive(get())) return;
        updatePlan({ module, ...limitSelection(module, get()) });
      } catch (loadError) {
        if (moduleId !== get().moduleId || isJobActive(get())) return;
        updatePlan({ module: null, sampleNumbers: [], loadError });
      }
      // A refused plan cannot be retried.
      if (get().plan.refusal) get().dismissJob();
    },
    updateOptions(changes) {
      if (isJobActive(get())) return;
      get().dismissJob();
      void get().previewOscillator(null);
      updatePlan(changes);
      if (changes.samplerModel || changes.synthModel) saveModels();
    },
    toggleSample(sampleNumber) {
      const selection = new Set(get().sampleNumbers);
      if (!selection.delete(sampleNumber)) selection.add(sampleNumber);
      get().updateOptions({
        sampleNumbers: [...selection].sort((first, second) => first - second),
      });
    },
    dismissJob: () => set({ job: null, exportedSampleNumbers: [] }),
    leaveScreen() {
      if (isJobActive(get())) {
        toast.getState().showToast({ kind: 'warning', message: 'The transfer was cancelled' });
      }
      get().stopTransfer('screenLeft');
      if (get().job?.status !== 'failed') get().dismissJob();
      get().dismissVolumeCheck();
      void get().previewOscillator(null);
    },
  }));

  const updateRoute = (): void =>
    store.setState({ outputRoute: services.audioEngine.getOutputRoute() });
  services.audioEngine.addListener('routeChange', updateRoute);
  services.system.addForegroundListener(updateRoute);
  document.subscribe(({ moduleId }, previous) => {
    if (moduleId && moduleId !== previous.moduleId) store.getState().selectModule(moduleId);
  });
  // A job compresses the same samples, so measuring pauses while one runs.
  store.subscribe((state, previous) => {
    if (isJobActive(state)) timingController.abort();
    else if (isJobActive(previous) && !state.timing) void measurePlan(state.plan);
  });
  void modelsRecord.readFields().then(updatePlan);
  return store;
}
