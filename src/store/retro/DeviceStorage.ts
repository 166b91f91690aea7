import { z } from 'zod';

import { DEFAULT_FTP_PORT } from '../../services/retro/RetroLink';
import type { Services } from '../../services/Services';
import type { KeyValueStorage } from '../../services/system/KeyValueStorage';
import { StoredRecord } from '../../services/system/StoredRecord';

export type RetroDevice = { host: string; ftpPort: number };

const PASSWORD_KEY = 'retroDevicePassword';
const ADDRESS_SCHEMA = z.object({
  host: z.string().nullable().catch(null),
  ftpPort: z.int().catch(DEFAULT_FTP_PORT),
});

/** Keeps the address with the other settings, and the password only in secure storage. */
export class DeviceStorage {
  private readonly addressRecord: StoredRecord<z.infer<typeof ADDRESS_SCHEMA>>;
  private readonly secretStorage: KeyValueStorage;

  constructor(services: Pick<Services, 'keyValueStorage' | 'secretStorage'>) {
    this.addressRecord = new StoredRecord(services.keyValueStorage, 'retroDevice', ADDRESS_SCHEMA);
    this.secretStorage = services.secretStorage;
  }

  async readDevice(): Promise<RetroDevice | null> {
    const { host, ftpPort } = await this.addressRecord.readFields();
    return host === null ? null : { host, ftpPort };
  }

  /** An unreadable password counts as none, so the device's refusal leads the user to retype it. */
  async readPassword(): Promise<string> {
    return (await this.secretStorage.getItem(PASSWORD_KEY).catch(() => null)) ?? '';
  }

  async writeDevice(device: RetroDevice, password: string): Promise<void> {
    if (password) await this.secretStorage.setItem(PASSWORD_KEY, password);
    else await this.secretStorage.removeItem(PASSWORD_KEY);
    await this.addressRecord.writeFields(device);
  }

  async removeDevice(): Promise<void> {
    await this.secretStorage.removeItem(PASSWORD_KEY);
    await this.addressRecord.writeFields(this.addressRecord.getDefaults());
  }
}
