import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { StackScreen } from '../../components/StackScreen';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { StackScreenProps } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { DeviceFields } from './DeviceFields';
import { FormActions } from './FormActions';
import { SetupInstructions } from './SetupInstructions';
import { useDeviceForm } from './useDeviceForm';

export function DeviceSetupScreen({ navigation }: StackScreenProps<'DeviceSetup'>): ReactNode {
  const { isLandscape, isNarrow } = useLayout();
  const { saveDevice, forgetDevice, discardPendingModule } = useActions('retro');
  const hasDevice = useAppStore('retro', (state) => state.device !== null);
  const pendingName = useAppStore('retro', (state) => state.pendingModule?.name);
  const form = useDeviceForm();
  const [openDialog, setOpenDialog] = useState<'discard' | 'forget' | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const hasTwoColumns = isLandscape && !isNarrow;
  const columnStyle = [styles.column, hasTwoColumns && styles.fill];

  usePreventRemove(form.hasChanges && !isFinished, () => setOpenDialog('discard'));
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);
  useEffect(() => discardPendingModule, [discardPendingModule]);

  async function submitForm(): Promise<void> {
    const device = form.validateDevice();
    if (!device) return;
    setIsSaving(true);
    const isSaved = await saveDevice(device, form.values.password);
    if (isSaved) setIsFinished(true);
    else setIsSaving(false);
  }

  /** A test result pushes the buttons down. In one column, other cards follow them. */
  function revealFormButtons(): void {
    if (hasTwoColumns) scrollView.current?.scrollToEnd();
  }

  return (
    <StackScreen>
      <BackHeader
        title="Device setup"
        subtitle={pendingName ? `To play ${pendingName}` : 'Ultimate 64 or Commodore 64 Ultimate'}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, hasTwoColumns && styles.twoColumns]}
        >
          <View style={columnStyle}>
            <DeviceFields form={form} />
            <FormActions
              onResultLayout={revealFormButtons}
              form={form}
              saveLabel={pendingName ? 'Save and play' : 'Save'}
              isSaving={isSaving}
              onSave={submitForm}
            />
          </View>
          <View style={columnStyle}>
            <SetupInstructions />
            {hasDevice && (
              <Card>
                <ListRow
                  icon="trash-outline"
                  title="Forget device"
                  titleColor="danger"
                  subtitle="Removes the address and password"
                  onPress={() => setOpenDialog('forget')}
                />
              </Card>
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      {openDialog === 'discard' && (
        <ConfirmDialog
          icon="create-outline"
          title="Discard your changes?"
          message="What you typed has not been saved."
          confirmLabel="Discard"
          isDestructive
          onConfirm={() => setIsFinished(true)}
          onClose={() => setOpenDialog(null)}
        />
      )}
      {openDialog === 'forget' && (
        <ConfirmDialog
          icon="trash-outline"
          title="Forget this device?"
          message="Rowtone removes its address and password. The files on the C64 stay."
          confirmLabel="Forget"
          isDestructive
          onConfirm={async () => setIsFinished(await forgetDevice())}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: SPACING.xxl,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  twoColumns: { maxWidth: 960, flexDirection: 'row' },
  column: { gap: SPACING.lg },
});
