import type { Services } from '../../src/services/Services';
import { createSettingsRecord, type Settings } from '../../src/store/settings/Settings';
import type { PreviewServices } from '../createPreviewServices';

/** Each function prepares the fakes before the app starts. */
export type Scenarios = Record<string, (services: PreviewServices) => void | Promise<void>>;

export async function storeSettings(
  services: Pick<Services, 'keyValueStorage'>,
  changes: Partial<Settings>,
): Promise<void> {
  const record = createSettingsRecord(services.keyValueStorage);
  await record.writeFields({ ...(await record.readFields()), ...changes });
}
