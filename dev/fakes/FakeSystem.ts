import { createNanoEvents } from 'nanoevents';

import appConfig from '../../app.json';
import type { SystemService } from '../../src/services/system/SystemService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export class FakeSystem implements SystemService {
  platform: SystemService['platform'] = 'ios';
  readonly appVersion = appConfig.expo.version;
  settingsOpenCount = 0;
  hapticCount = 0;
  readonly keepAwakeTags = new Set<string>();
  private backHandlers: (() => void)[] = [];
  private readonly events = createNanoEvents<{ foreground: (isForeground: boolean) => void }>();

  openSystemSettings(): void {
    this.settingsOpenCount++;
  }

  triggerHaptic(): void {
    this.hapticCount++;
  }

  keepScreenAwake(tag: string): () => void {
    this.keepAwakeTags.add(tag);
    return () => this.keepAwakeTags.delete(tag);
  }

  interceptBackButton(handler: () => void): Unsubscribe {
    this.backHandlers.push(handler);
    return () => {
      this.backHandlers = this.backHandlers.filter((otherHandler) => otherHandler !== handler);
    };
  }

  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.events.on('foreground', listener);
  }

  pressBackButton(): void {
    this.backHandlers.at(-1)?.();
  }

  setForeground(isForeground: boolean): void {
    this.events.emit('foreground', isForeground);
  }
}
