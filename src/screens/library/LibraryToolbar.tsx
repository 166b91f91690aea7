import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { IconButton } from '../../components/IconButton';
import { type Option, OptionList } from '../../components/OptionList';
import { Sheet } from '../../components/overlays/Sheet';
import { type Segment, SegmentedControl } from '../../components/SegmentedControl';
import type { LocationFilter, SortOrder } from '../../core/library/queryEntries';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { SearchField } from './SearchField';

export type ListOptions = { query: string; location: LocationFilter; sortOrder: SortOrder };

const LOCATION_SEGMENTS: Segment<LocationFilter>[] = [
  { value: 'all', label: 'All' },
  { value: 'device', label: 'On device' },
  { value: 'cloud', label: 'Cloud' },
];

const SORT_OPTIONS: Option<SortOrder>[] = [
  { value: 'modified', label: 'Modified', description: 'Newest first', icon: 'calendar-outline' },
  { value: 'name', label: 'Name', description: 'A to Z', icon: 'text-outline' },
  { value: 'duration', label: 'Length', description: 'Longest first', icon: 'time-outline' },
  { value: 'channels', label: 'Channels', description: 'Most first', icon: 'grid-outline' },
];

type Props = { options: ListOptions; onChange: (changes: Partial<ListOptions>) => void };

export function LibraryToolbar({ options, onChange }: Props): ReactNode {
  const { isNarrow } = useLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetTitle = isNarrow ? 'Sort and filter' : 'Sort';
  const SortButton = isNarrow ? IconButton : Button;
  const sortLabel = SORT_OPTIONS.find(({ value }) => value === options.sortOrder)?.label;

  const locationControl = (
    <SegmentedControl
      segments={LOCATION_SEGMENTS}
      value={options.location}
      onChange={(location) => onChange({ location })}
      style={isNarrow && styles.sheetFilter}
    />
  );

  function selectSortOrder(sortOrder: SortOrder): void {
    setIsSheetOpen(false);
    onChange({ sortOrder });
  }

  return (
    <HorizontalStack>
      <SearchField
        query={options.query}
        onChange={(query) => onChange({ query })}
        style={styles.search}
      />
      {!isNarrow && locationControl}
      <SortButton
        icon="swap-vertical"
        label={sortLabel ?? sheetTitle}
        aria-label={sheetTitle}
        aria-valuetext={sortLabel}
        variant={isNarrow && options.location !== 'all' ? 'tinted' : 'secondary'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={sheetTitle} contentLayout="rows" onClose={() => setIsSheetOpen(false)}>
          {isNarrow && locationControl}
          <OptionList options={SORT_OPTIONS} value={options.sortOrder} onChange={selectSortOrder} />
        </Sheet>
      )}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1 },
  sheetFilter: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
