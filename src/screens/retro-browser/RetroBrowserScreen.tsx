import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HorizontalStack } from '../../components/HorizontalStack';
import { IconButton } from '../../components/IconButton';
import { TabScreen } from '../../components/TabScreen';
import { useActions, useAppStore, useStores } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useStackNavigation } from '../../navigation/routes';
import { AddressBar, formatAddress } from './AddressBar';
import { ConnectionMessage } from './ConnectionMessage';
import { ConnectionPill } from './ConnectionPill';
import { DrivesButton } from './DrivesButton';
import { OnlineBrowser } from './OnlineBrowser';
import { TransferDialogs } from './TransferDialogs';
import { UploadSheets } from './UploadSheets';

export function RetroBrowserScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { isNarrow, isPhoneSized } = useLayout();
  const { connectToAddress } = useActions('retro');
  const device = useAppStore('retro', (state) => state.device);
  const productName = useAppStore('retro', (state) => state.productName);
  const connectionState = useAppStore('retro', (state) => state.connection.state);
  const [isEditingAddress, setIsEditingAddress] = useState(false);
  const [isUploadMenuOpen, setIsUploadMenuOpen] = useState(false);
  useRefreshOnFocus();

  const isOnline = connectionState === 'online';
  const isEnabled = connectionState !== 'access-denied';
  const HeaderButton = isPhoneSized ? IconButton : Button;
  const addressText = formatAddress(device);
  const openSetup = (): void => navigation.navigate('DeviceSetup');
  const openUploadMenu = (): void => setIsUploadMenuOpen(true);

  const status = isEnabled && device && (
    <HorizontalStack>
      <ConnectionPill
        host={device.host}
        style={isNarrow && styles.fill}
        onPress={() => setIsEditingAddress(!isEditingAddress)}
      />
      {isOnline && isPhoneSized && <DrivesButton />}
    </HorizontalStack>
  );

  const actions = isEnabled && (
    <>
      {!isNarrow && status}
      <HeaderButton icon="options-outline" label="Device setup" onPress={openSetup} />
      {isOnline && (
        <HeaderButton
          icon="cloud-upload-outline"
          label="Upload"
          variant="primary"
          onPress={openUploadMenu}
        />
      )}
    </>
  );

  return (
    <TabScreen title={productName ?? 'C64 Ultimate'} actions={actions}>
      {isNarrow && status}
      {isEnabled && (!isOnline || isEditingAddress) && (
        <AddressBar
          key={`${addressText} ${isEditingAddress}`}
          initialText={addressText}
          autoFocus={isEditingAddress}
          isConnecting={connectionState === 'connecting'}
          onConnect={(address) => {
            setIsEditingAddress(false);
            void connectToAddress(address);
          }}
        />
      )}
      {isOnline ? (
        <OnlineBrowser onUpload={openUploadMenu} />
      ) : (
        <Card style={styles.fill}>
          <ConnectionMessage onOpenSetup={openSetup} />
        </Card>
      )}
      <UploadSheets isMenuOpen={isUploadMenuOpen} onCloseMenu={() => setIsUploadMenuOpen(false)} />
      <TransferDialogs />
    </TabScreen>
  );
}

/** The device is read when the user comes to this tab; it is never polled. */
function useRefreshOnFocus(): void {
  const { retro } = useStores();
  useFocusEffect(
    useCallback(() => {
      const { connection, connectDevice, refreshDevice } = retro.getState();
      if (connection.state === 'online') void refreshDevice();
      else if (connection.state !== 'connecting') void connectDevice();
    }, [retro]),
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
