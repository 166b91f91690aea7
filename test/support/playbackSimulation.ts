import { FakeKeyValueStorage } from '../../dev/fakes/FakeKeyValueStorage';
import type { Module } from '../../src/core/mod-format/Module';
import type { Stores } from '../../src/store/createStores';
import { createDocumentStore } from '../../src/store/document/createDocumentStore';
import { createPlaybackStore } from '../../src/store/playback/createPlaybackStore';
import { createSettingsStore } from '../../src/store/settings/createSettingsStore';
import { createToastStore } from '../../src/store/toast/createToastStore';
import { SimulatedAudioEngine } from './SimulatedAudioEngine';

export type PlaybackSimulation = Pick<Stores, 'toast' | 'settings' | 'document' | 'playback'> & {
  engine: SimulatedAudioEngine;
};

export const OPEN_MODULE_ID = 'open-module';

/** Returns the real playback store on a simulated device, with `module` as the open document. */
export async function createPlaybackSimulation(module: Module): Promise<PlaybackSimulation> {
  const engine = new SimulatedAudioEngine();
  const services = { audioEngine: engine, keyValueStorage: new FakeKeyValueStorage() };
  const toast = createToastStore();
  const settings = createSettingsStore({ services, toast });
  const document = createDocumentStore();
  const playback = createPlaybackStore({ services, toast, settings, document });
  document.getState().openDocument(OPEN_MODULE_ID, module);
  // The settings change once, when they have loaded.
  await new Promise((resolve) => settings.subscribe(resolve));
  return { engine, toast, settings, document, playback };
}
