import { type ReactNode, useState } from 'react';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { DEFAULT_FTP_PORT } from '../../services/retro/RetroLink';
import type { DeviceForm } from './useDeviceForm';

export function DeviceFields({ form }: { form: DeviceForm }): ReactNode {
  const { values, errors, changeValues } = form;
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <>
      <TextField
        label="Host"
        icon="globe-outline"
        placeholder="IP address or name"
        hint="For example 192.168.1.64 or c64u.local"
        value={values.host}
        error={errors.host}
        autoCapitalize="none"
        keyboardType="url"
        onChangeText={(host) => changeValues({ host })}
      />
      <TextField
        label="FTP port"
        icon="git-network-outline"
        placeholder={String(DEFAULT_FTP_PORT)}
        value={values.ftpPort}
        error={errors.ftpPort}
        keyboardType="number-pad"
        returnKeyType="done"
        onChangeText={(ftpPort) => changeValues({ ftpPort })}
      />
      <TextField
        label="Password"
        icon="key-outline"
        placeholder="None"
        hint="Only if the C64 has a Network Password"
        value={values.password}
        error={errors.password}
        autoCapitalize="none"
        autoComplete="off"
        secureTextEntry={!isPasswordVisible}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordVisible ? 'Hide password' : 'Show password'}
            variant="plain"
            iconColor="textMuted"
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
        onChangeText={(password) => changeValues({ password })}
      />
    </>
  );
}
