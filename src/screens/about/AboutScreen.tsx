import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppMark } from '../../components/AppMark';
import { AppText } from '../../components/AppText';
import { BackHeader } from '../../components/BackHeader';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/StackScreen';
import { useServices } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { LICENCES } from './licences';

export function AboutScreen(): ReactNode {
  const { system } = useServices();
  return (
    <StackScreen>
      <BackHeader title="About" />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.identity}>
          <AppMark size={88} />
          <AppText variant="largeTitle">Rowtone</AppText>
          <AppText color="textMuted">Version {system.appVersion}</AppText>
        </View>
        <RowGroup title="Privacy">
          <ListRow
            icon="shield-checkmark-outline"
            title="Your music stays with you"
            subtitle="Nothing leaves this device except to your own gear and storage, or when you share it."
          />
          <ListRow
            icon="eye-off-outline"
            title="No account and no tracking"
            subtitle="Rowtone has no servers, analytics or advertising."
          />
          <ListRow
            icon="mic-outline"
            title="Microphone only in the Recorder"
            subtitle="A recording is stored in your module when you keep it, and nowhere else."
          />
        </RowGroup>
        <RowGroup title="Licences">
          {LICENCES.map(({ component, holder, licenceName }) => (
            <ListRow
              key={component}
              title={component}
              subtitle={`© ${holder}`}
              trailing={<Badge label={licenceName} />}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="textMuted" isCentered>
          Product names belong to their owners. Rowtone is not affiliated with Korg, Ableton or
          Commodore.
        </AppText>
      </ScrollView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 640, alignSelf: 'center', gap: SPACING.xl },
  identity: { alignItems: 'center', paddingVertical: SPACING.lg },
});
