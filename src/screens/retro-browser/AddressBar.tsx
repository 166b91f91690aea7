import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { TextField } from '../../components/TextField';
import { type Address, parseAddress } from '../../services/retro/parseAddress';
import { DEFAULT_FTP_PORT } from '../../services/retro/RetroLink';
import type { RetroDevice } from '../../store/retro/DeviceStorage';
import { INVALID_ADDRESS_MESSAGE } from '../../store/retro/retroMessages';

type Props = {
  initialText: string;
  autoFocus: boolean;
  isConnecting: boolean;
  onConnect: (address: Address) => void;
};

export function formatAddress(device: RetroDevice | null): string {
  if (!device) return '';
  return device.ftpPort === DEFAULT_FTP_PORT ? device.host : `${device.host}:${device.ftpPort}`;
}

export function AddressBar({ initialText, autoFocus, isConnecting, onConnect }: Props): ReactNode {
  const [text, setText] = useState(initialText);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const address = parseAddress(text);

  function submitAddress(): void {
    setHasSubmitted(true);
    if (!address || isConnecting) return;
    Keyboard.dismiss();
    onConnect(address);
  }

  return (
    <HorizontalStack style={styles.bar}>
      <TextField
        label="Device address"
        placeholder="Device address"
        shape="pill"
        icon="globe-outline"
        value={text}
        error={hasSubmitted && !address ? INVALID_ADDRESS_MESSAGE : undefined}
        autoFocus={autoFocus}
        autoCapitalize="none"
        keyboardType="url"
        returnKeyType="go"
        style={styles.field}
        onChangeText={setText}
        onSubmitEditing={submitAddress}
      />
      <Button
        label="Connect"
        variant="tinted"
        isBusy={isConnecting}
        style={styles.button}
        onPress={submitAddress}
      />
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'flex-start' },
  field: { flex: 1 },
  button: { minHeight: 48, minWidth: 120 },
});
