import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';

import { Divider } from '../../components/Divider';
import type { LibraryEntry } from '../../core/library/LibraryEntry';

/** With the default, a module that is added at the top would start out above the viewport. */
const KEEP_SCROLL_OFFSET = { disabled: true };

type Props = {
  entries: readonly LibraryEntry[];
  /** The list scrolls to its top when this value changes. */
  scrollResetKey: unknown;
  renderEntry: (entry: LibraryEntry) => ReactElement;
};

export function ModuleList({ entries, scrollResetKey, renderEntry }: Props): ReactNode {
  const listRef = useRef<FlashListRef<LibraryEntry>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => renderEntry(item)}
      ItemSeparatorComponent={Divider}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
