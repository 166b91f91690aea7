import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { filterEntries, sortEntries } from '../../core/library/queryEntries';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useStableCallback } from '../../hooks/useStableCallback';
import { ContinueCard } from './ContinueCard';
import { LibraryToolbar, type ListOptions } from './LibraryToolbar';
import { ModuleList } from './ModuleList';
import type { ModuleOverlay } from './ModuleOverlay';
import { ModuleOverlayHost } from './ModuleOverlayHost';
import { ModuleRow } from './ModuleRow';
import { NoMatchesMessage } from './NoMatchesMessage';
import { UnsavedBanner } from './UnsavedBanner';
import { useEditorNavigation } from './useEditorNavigation';

const UNFILTERED = { query: '', location: 'all' } as const;

/** The Library once it holds at least one module. */
export function ModuleBrowser(): ReactNode {
  const { isPhoneSized } = useLayout();
  const entries = useAppStore('library', (library) => library.entries);
  const { openModule } = useActions('library');
  const navigation = useNavigation();
  const showEditorWhen = useEditorNavigation();
  const [options, setOptions] = useState<ListOptions>({ ...UNFILTERED, sortOrder: 'modified' });
  const [overlay, setOverlay] = useState<ModuleOverlay | null>(null);

  const { query, location, sortOrder } = options;
  // During a search, the soft keyboard leaves too little height for both the card and the matches.
  const hasContinueCard = !isPhoneSized && query === '';
  const sortedEntries = useMemo(() => sortEntries(entries, sortOrder), [entries, sortOrder]);
  const matchingEntries = useMemo(
    () => filterEntries(sortedEntries, query, location),
    [sortedEntries, query, location],
  );

  const showMenu = useStableCallback((entry: LibraryEntry) => setOverlay({ kind: 'menu', entry }));
  const openEntry = useStableCallback((entry: LibraryEntry) => {
    Keyboard.dismiss();
    void showEditorWhen(openModule(entry.id));
  });

  /** After a slow download, the user may be on another screen or in another overlay. */
  function showNextOverlay(nextOverlay: ModuleOverlay): void {
    if (navigation.isFocused()) setOverlay((current) => current ?? nextOverlay);
  }

  return (
    <>
      <UnsavedBanner />
      {hasContinueCard && <ContinueCard onOpen={openEntry} />}
      <LibraryToolbar
        options={options}
        onChange={(changes) => setOptions({ ...options, ...changes })}
      />
      <Card style={styles.list}>
        {matchingEntries.length > 0 ? (
          <ModuleList
            entries={matchingEntries}
            scrollResetKey={options}
            renderEntry={(entry) => (
              <ModuleRow entry={entry} onOpen={openEntry} onShowMenu={showMenu} />
            )}
          />
        ) : (
          <NoMatchesMessage
            options={options}
            onShowAll={() => setOptions({ ...options, ...UNFILTERED })}
          />
        )}
      </Card>
      {overlay && (
        <ModuleOverlayHost
          overlay={overlay}
          onShowOverlay={showNextOverlay}
          // A sheet can report its closing late, after the next overlay has opened.
          onClose={() => setOverlay((current) => (current === overlay ? null : current))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
