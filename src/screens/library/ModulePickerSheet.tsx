import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { ModuleCover } from '../../components/ModuleCover';
import { Sheet } from '../../components/overlays/Sheet';
import { StateMessage } from '../../components/StateMessage';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { filterEntries } from '../../core/library/queryEntries';
import { useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { CloudBadge, getCloudLabel } from './CloudBadge';
import { formatEntryDetails, getEntryWarning } from './formatEntry';
import { ModuleList } from './ModuleList';
import { SearchField } from './SearchField';

type Props = {
  title: string;
  subtitle?: string;
  excludedModuleId?: string | null;
  /** Called after `onClose`. */
  onSelect: (entry: LibraryEntry) => void;
  onClose: () => void;
};

export function ModulePickerSheet({ excludedModuleId, onSelect, ...sheetProps }: Props): ReactNode {
  const libraryEntries = useAppStore('library', (library) => library.entries);
  const entries = libraryEntries.filter((entry) => entry.id !== excludedModuleId);

  function selectEntry(entry: LibraryEntry): void {
    sheetProps.onClose();
    onSelect(entry);
  }

  return (
    <Sheet contentLayout={entries.length > 0 ? 'list' : 'rows'} {...sheetProps}>
      {entries.length > 0 ? (
        <SearchableList entries={entries} onSelect={selectEntry} />
      ) : (
        <StateMessage
          icon="musical-notes-outline"
          title={excludedModuleId ? 'No other modules' : 'No modules yet'}
          message="Create or import a module in the Library first."
        />
      )}
    </Sheet>
  );
}

type ListProps = Pick<Props, 'onSelect'> & { entries: readonly LibraryEntry[] };

/** Holds the query inside the portal, where props arrive too late for a controlled field. */
function SearchableList({ entries, onSelect }: ListProps): ReactNode {
  const [query, setQuery] = useState('');
  const matchingEntries = filterEntries(entries, query);
  return (
    <>
      <SearchField query={query} onChange={setQuery} style={styles.search} />
      {matchingEntries.length > 0 ? (
        <ModuleList
          entries={matchingEntries}
          scrollResetKey={query}
          renderEntry={(entry) => <PickerRow entry={entry} onPress={() => onSelect(entry)} />}
        />
      ) : (
        <StateMessage icon="search" title="No matches" message="Try another word." />
      )}
    </>
  );
}

function PickerRow({ entry, onPress }: { entry: LibraryEntry; onPress: () => void }): ReactNode {
  const warning = getEntryWarning(entry);
  return (
    <ListRow
      title={entry.displayName}
      subtitle={warning ?? formatEntryDetails(entry)}
      subtitleColor={warning ? 'warning' : 'textMuted'}
      aria-valuetext={getCloudLabel(entry.cloudStatus)}
      leading={<ModuleCover cover={entry.summary?.cover} />}
      trailing={<CloudBadge status={entry.cloudStatus} isIconOnly />}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
