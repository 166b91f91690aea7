import type { Services } from '../../services/Services';
import type { SettingsStore } from '../settings/createSettingsStore';

type Dependencies = { services: Pick<Services, 'audioShare'>; settings: SettingsStore };

/** Applies the `interAppEnabled` setting when it has loaded and whenever it changes. */
export function connectInterAppOutput({ services, settings }: Dependencies): void {
  settings.subscribe(({ isLoaded, interAppEnabled }, previous) => {
    if (isLoaded !== previous.isLoaded || interAppEnabled !== previous.interAppEnabled) {
      services.audioShare.setOutputEnabled(interAppEnabled);
    }
  });
}
