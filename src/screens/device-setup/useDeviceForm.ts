import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useActions, useAppStore } from '../../hooks/useAppStore';
import { DEFAULT_FTP_PORT } from '../../services/retro/RetroLink';
import type { RetroDevice } from '../../store/retro/DeviceStorage';
import { type DeviceFormErrors, type DeviceFormValues, parseDeviceForm } from './parseDeviceForm';

export type DeviceForm = {
  values: DeviceFormValues;
  /** Empty until the first call of `validateDevice`. */
  errors: DeviceFormErrors;
  hasChanges: boolean;
  changeValues(changes: Partial<DeviceFormValues>): void;
  /** Returns the entered device, or null after making the errors visible. */
  validateDevice(): RetroDevice | null;
};

export function useDeviceForm(): DeviceForm {
  const savedDevice = useAppStore('retro', (state) => state.device);
  const { readPassword } = useActions('retro');
  const [savedPassword, setSavedPassword] = useState('');
  const [editedValues, setEditedValues] = useState<Partial<DeviceFormValues>>({});
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);

  useEffect(() => void readPassword().then(setSavedPassword), [readPassword]);

  const savedValues = {
    host: savedDevice?.host ?? '',
    ftpPort: String(savedDevice?.ftpPort ?? DEFAULT_FTP_PORT),
    password: savedPassword,
  };
  const values = { ...savedValues, ...editedValues };
  const { device, errors } = parseDeviceForm(values);

  return {
    values,
    errors: areErrorsVisible ? errors : {},
    hasChanges: !shallow(values, savedValues),
    changeValues: (changes) => setEditedValues({ ...editedValues, ...changes }),
    validateDevice() {
      setAreErrorsVisible(true);
      return device;
    },
  };
}
