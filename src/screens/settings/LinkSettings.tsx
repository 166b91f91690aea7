import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { describeLinkState, hasNetworkProblem } from '../../store/link/linkMessages';
import { SPACING } from '../../theme/tokens';

/** The Link rows of the Settings screen and of the transport bar's sheet. */
export function LinkSettings(): ReactNode {
  const status = useAppStore('link', (state) => state.status);
  const description = useAppStore('link', describeLinkState);
  const hasWarning = useAppStore('link', hasNetworkProblem);
  const { updateSettings } = useActions('settings');
  const isAvailable = status !== 'denied' && status !== 'unsupported';
  return (
    <>
      <SwitchRow
        icon="link-outline"
        title="Link"
        subtitle={description}
        subtitleColor={hasWarning ? 'warning' : undefined}
        isOn={status === 'starting' || status === 'on'}
        disabled={!isAvailable}
        onChange={(linkEnabled) => updateSettings({ linkEnabled })}
      />
      <Divider />
      {isAvailable && <LinkOptions />}
      {status === 'denied' && <DeniedNotice />}
      {status === 'unsupported' && (
        <ListRow
          icon="information-circle-outline"
          title="This build can’t find Link peers"
          subtitle="It was made without Apple’s multicast permission, which Link needs. Ask whoever built it for a version with Link."
          style={styles.notice}
        />
      )}
    </>
  );
}

function LinkOptions(): ReactNode {
  const { updateSettings, ...settings } = useAppStore('settings', (state) => state);
  const condition = settings.linkEnabled ? 'with peers' : 'while Link is on';
  return (
    <>
      <SwitchRow
        icon="play-outline"
        title="Start/stop sync"
        subtitle={`Share Play and Stop ${condition}`}
        isOn={settings.linkStartStopEnabled}
        onChange={(linkStartStopEnabled) => updateSettings({ linkStartStopEnabled })}
      />
      <Divider />
      <SwitchRow
        icon="wifi-outline"
        title="Link audio"
        subtitle={`Share and record sound ${condition}`}
        isOn={settings.linkAudioEnabled}
        onChange={(linkAudioEnabled) => updateSettings({ linkAudioEnabled })}
      />
    </>
  );
}

function DeniedNotice(): ReactNode {
  const { system } = useServices();
  const permissionName = system.platform === 'ios' ? 'Local Network' : 'Nearby devices';
  return (
    <View style={styles.notice}>
      <ListRow
        icon="lock-closed-outline"
        title="Local network access is off"
        titleColor="warning"
        subtitle={`Link finds other apps over your network. Allow ${permissionName} for Rowtone in the system settings.`}
      />
      <Button
        label="Open settings"
        variant="primary"
        onPress={() => system.openSystemSettings()}
        style={styles.noticeAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: SPACING.xs },
  noticeAction: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs, marginBottom: SPACING.md },
});
