import { AppState } from 'react-native';

import { linkSessionModule } from '../../../modules/link-session';
import { getNeighborAddress, isLoopbackAddress } from '../../core/link/addresses';
import type { LocalNetwork } from '../../services/link/LocalNetwork';

/** The time that iOS may take to present its alert, which makes the app inactive. */
const ALERT_DELAY_MS = 500;

export function createDeviceLocalNetwork(): LocalNetwork {
  return {
    async requestAccess() {
      if (!(await isLocalNetworkBlocked())) return 'granted';
      // iOS also blocks the network while its alert awaits an answer.
      await new Promise((resolve) => setTimeout(resolve, ALERT_DELAY_MS));
      await waitUntilActive();
      return (await isLocalNetworkBlocked()) ? 'denied' : 'granted';
    },
  };
}

async function isLocalNetworkBlocked(): Promise<boolean> {
  const subnet = linkSessionModule
    .listInterfaces()
    .find(({ address }) => !isLoopbackAddress(address));
  if (!subnet) return false;
  return linkSessionModule.isAddressBlocked(getNeighborAddress(subnet.address));
}

async function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}
