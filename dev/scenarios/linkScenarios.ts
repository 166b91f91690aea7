import type { LinkSessionState } from '../../src/services/link/LinkSession';
import type { PreviewServices } from '../createPreviewServices';
import { type Scenarios, storeSettings } from './Scenario';

const AUDIO_CHANNELS = [
  { id: 'drums', name: 'Drums', peerName: 'Studio laptop' },
  { id: 'synth', name: 'Main', peerName: 'Groovebox' },
];

function enableLink(services: PreviewServices, state: Partial<LinkSessionState>): Promise<void> {
  services.linkSession.setRemoteState(state);
  return storeSettings(services, { linkEnabled: true, linkAudioEnabled: 'audioChannels' in state });
}

export const LINK_SCENARIOS: Scenarios = {
  'link-peers': (services) => enableLink(services, { peerCount: 2, bpm: 125 }),
  'link-audio': (services) =>
    enableLink(services, { peerCount: 2, bpm: 128.25, audioChannels: AUDIO_CHANNELS }),
  'link-offline': (services) => enableLink(services, { connectivity: 'loopback' }),
  'link-refused': (services) => enableLink(services, { connectivity: 'none' }),
  'link-unsupported': ({ linkSession }) => {
    linkSession.isSupported = false;
  },
  'local-network-denied': ({ localNetwork }) => {
    localNetwork.access = 'denied';
  },
};
