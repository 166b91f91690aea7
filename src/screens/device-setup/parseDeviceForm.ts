import { isPrintableCp437 } from '../../services/retro/cp437';
import { parseAddress, parsePort } from '../../services/retro/parseAddress';
import { DEFAULT_FTP_PORT } from '../../services/retro/RetroLink';
import type { RetroDevice } from '../../store/retro/DeviceStorage';
import { INVALID_ADDRESS_MESSAGE, RETRO_MESSAGES } from '../../store/retro/retroMessages';

export type DeviceFormValues = { host: string; ftpPort: string; password: string };

export type DeviceFormErrors = Partial<DeviceFormValues>;

/** `device` is null while any field has an error. A port typed after the host has priority. */
export function parseDeviceForm(values: DeviceFormValues): {
  device: RetroDevice | null;
  errors: DeviceFormErrors;
} {
  const address = parseAddress(values.host);
  const ftpPort = address?.ftpPort ?? parsePort(values.ftpPort || String(DEFAULT_FTP_PORT));
  const isPasswordValid = isPrintableCp437(values.password);
  return {
    device: address && ftpPort && isPasswordValid ? { host: address.host, ftpPort } : null,
    errors: {
      host: address ? undefined : INVALID_ADDRESS_MESSAGE,
      ftpPort: ftpPort ? undefined : 'Enter a number from 1 to 65535',
      password: isPasswordValid ? undefined : RETRO_MESSAGES['invalid-password'],
    },
  };
}
