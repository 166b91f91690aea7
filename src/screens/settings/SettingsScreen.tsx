import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/StackScreen';
import { TabScreen } from '../../components/TabScreen';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { AppearanceSettings } from './AppearanceSettings';
import { EditorSettings } from './EditorSettings';
import { HelpSettings } from './HelpSettings';
import { InterAppSettings } from './InterAppSettings';
import { LinkSettings } from './LinkSettings';
import { MidiSettings } from './MidiSettings';
import { StorageSettings } from './StorageSettings';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings">
      <SettingsGroups />
    </TabScreen>
  );
}

/** The same settings, pushed above the open module. */
export function EditorSettingsScreen(): ReactNode {
  return (
    <StackScreen>
      <BackHeader title="Settings" />
      <SettingsGroups />
    </StackScreen>
  );
}

function SettingsGroups(): ReactNode {
  const { isWide } = useLayout();
  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <ScrollView
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[styles.column, isWide && styles.wideContent]}
    >
      <View style={columnStyle}>
        <AppearanceSettings />
        <EditorSettings />
        <StorageSettings />
      </View>
      <View style={columnStyle}>
        <MidiSettings />
        <RowGroup title="Other apps">
          <LinkSettings />
          <InterAppSettings />
        </RowGroup>
        <HelpSettings />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xl },
  wideColumn: { flex: 1 },
  wideContent: { flexDirection: 'row' },
});
