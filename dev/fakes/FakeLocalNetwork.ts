import type { LocalNetwork, LocalNetworkAccess } from '../../src/services/link/LocalNetwork';

export class FakeLocalNetwork implements LocalNetwork {
  access: LocalNetworkAccess = 'granted';
  requestCount = 0;

  async requestAccess(): Promise<LocalNetworkAccess> {
    this.requestCount++;
    return this.access;
  }
}
