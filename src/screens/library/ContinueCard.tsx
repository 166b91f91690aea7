import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HorizontalStack } from '../../components/HorizontalStack';
import { ModuleCover } from '../../components/ModuleCover';
import { formatCount, formatFileSize } from '../../core/common/formatting';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { getEntryWarning } from './formatEntry';

/** Offers the open module or, after a start, the one that was modified last. */
export function ContinueCard({ onOpen }: { onOpen: (entry: LibraryEntry) => void }): ReactNode {
  const openModuleId = useAppStore('document', (document) => document.moduleId);
  const entry = useAppStore(
    'library',
    ({ entries }) =>
      entries.find(({ id }) => id === openModuleId) ??
      entries.find((candidate) => !getEntryWarning(candidate)),
  );
  if (!entry?.summary) return null;

  const { cover, channelCount, bpm, patternCount } = entry.summary;
  return (
    <Card isPadded style={styles.card}>
      <ModuleCover cover={cover} size={104} />
      <View style={styles.texts}>
        <AppText variant="overline" color="textMuted">
          Continue editing
        </AppText>
        <AppText variant="title" numberOfLines={1}>
          {entry.displayName}
        </AppText>
        <HorizontalStack style={styles.badges}>
          <Badge label={formatCount(channelCount, 'channel')} />
          <Badge label={`${bpm} BPM`} />
          <Badge label={formatCount(patternCount, 'pattern')} />
          <Badge label={formatFileSize(entry.size)} />
        </HorizontalStack>
      </View>
      <Button
        label="Open editor"
        icon="create-outline"
        variant="tinted"
        onPress={() => onOpen(entry)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xl, paddingRight: SPACING.xxl },
  texts: { flex: 1, gap: SPACING.sm },
  badges: { flexWrap: 'wrap' },
});
