import { memo, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ModuleCover } from '../../components/ModuleCover';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../theme/ThemeProvider';
import { CloudBadge, getCloudLabel } from './CloudBadge';
import { formatDay, formatEntryDetails, getEntryWarning } from './formatEntry';
import { PlayButton } from './PlayButton';

type Props = {
  entry: LibraryEntry;
  onOpen: (entry: LibraryEntry) => void;
  onShowMenu: (entry: LibraryEntry) => void;
};

export const ModuleRow = memo(function ModuleRow({ entry, onOpen, onShowMenu }: Props): ReactNode {
  const palette = usePalette();
  const { isNarrow } = useLayout();
  const isBusy = useAppStore('library', (library) => library.busyModuleIds.includes(entry.id));
  const warning = getEntryWarning(entry);
  const modifiedDay = formatDay(entry.modifiedAtMs);
  const details = formatEntryDetails(entry);

  return (
    <ListRow
      title={entry.displayName}
      subtitle={warning ?? (isNarrow ? `${details} · ${modifiedDay}` : details)}
      subtitleColor={warning ? 'warning' : 'textMuted'}
      aria-valuetext={getCloudLabel(entry.cloudStatus)}
      aria-busy={isBusy}
      leading={<ModuleCover cover={entry.summary?.cover} />}
      trailing={
        <>
          {isBusy && <ActivityIndicator color={palette.accent} />}
          <CloudBadge status={entry.cloudStatus} isIconOnly={isNarrow} />
          {!isNarrow && (
            <AppText variant="caption" color="textMuted" isCompact style={styles.day}>
              {modifiedDay}
            </AppText>
          )}
        </>
      }
      controls={
        <>
          {!isNarrow && <PlayButton entry={entry} />}
          <IconButton
            icon="ellipsis-vertical"
            label={`Options for ${entry.displayName}`}
            variant="plain"
            iconColor="textMuted"
            onPress={() => onShowMenu(entry)}
          />
        </>
      }
      style={styles.row}
      onPress={() => onOpen(entry)}
      onLongPress={() => onShowMenu(entry)}
    />
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 72 },
  day: { minWidth: 80, textAlign: 'right' },
});
