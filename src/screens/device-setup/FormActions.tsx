import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HorizontalStack } from '../../components/HorizontalStack';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { useActions, useServices } from '../../hooks/useAppStore';
import { FAILURE_TITLES, RETRO_MESSAGES } from '../../store/retro/retroMessages';
import type { ConnectionResult } from '../../store/retro/RetroState';
import type { DeviceFormValues } from './parseDeviceForm';
import type { DeviceForm } from './useDeviceForm';

type Props = {
  form: DeviceForm;
  saveLabel: string;
  isSaving: boolean;
  onSave: () => void;
  onResultLayout: () => void;
};
type CompletedTest = { values: DeviceFormValues; result: ConnectionResult };

/** The Test connection and Save buttons, and the result of a test of the current values. */
export function FormActions({
  form,
  saveLabel,
  isSaving,
  onSave,
  onResultLayout,
}: Props): ReactNode {
  const { system } = useServices();
  const { testConnection } = useActions('retro');
  const [isTesting, setIsTesting] = useState(false);
  const [lastTest, setLastTest] = useState<CompletedTest | null>(null);
  const { values } = form;
  const result = lastTest && shallow(lastTest.values, values) ? lastTest.result : null;

  async function runTest(): Promise<void> {
    const device = form.validateDevice();
    if (!device) return;
    Keyboard.dismiss();
    setLastTest(null);
    setIsTesting(true);
    setLastTest({ values, result: await testConnection(device, values.password) });
    setIsTesting(false);
  }

  return (
    <>
      {result && (
        <Card role="status" aria-live="polite" onLayout={onResultLayout}>
          <ListRow {...describeResult(result)} />
        </Card>
      )}
      {result?.state === 'access-denied' && (
        <Button
          label="Open settings"
          icon="open-outline"
          onPress={() => system.openSystemSettings()}
        />
      )}
      <HorizontalStack style={styles.buttons}>
        <Button
          label="Test connection"
          icon="pulse"
          isBusy={isTesting}
          style={styles.button}
          onPress={runTest}
        />
        <Button
          label={saveLabel}
          variant="primary"
          isBusy={isSaving}
          style={styles.button}
          onPress={onSave}
        />
      </HorizontalStack>
    </>
  );
}

function describeResult(result: ConnectionResult): ListRowProps {
  if (result.state !== 'online') {
    const title = FAILURE_TITLES[result.state];
    return { icon: 'alert-circle', titleColor: 'danger', title, subtitle: result.detail };
  }
  const { productName, mountedImages } = result.status;
  if (!mountedImages) {
    return {
      icon: 'warning',
      titleColor: 'warning',
      title: 'Connected, for files only',
      subtitle: RETRO_MESSAGES['remote-control-off'],
    };
  }
  return {
    icon: 'checkmark-circle',
    titleColor: 'success',
    title: `Connected to ${productName ?? 'the C64'}`,
    subtitle: 'Files and remote control both work.',
  };
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, minWidth: 130, minHeight: 52 },
});
