import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

type Props = Omit<ListRowProps, 'trailing'> & { value?: string };

/** A row that opens a sheet or a screen, with the current value beside its chevron. */
export function DisclosureRow({ value, ...rowProps }: Props): ReactNode {
  const trailing = (
    <>
      {value !== undefined && (
        <AppText color="textMuted" isCompact style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </>
  );
  return <ListRow aria-valuetext={value} trailing={trailing} {...rowProps} />;
}

const styles = StyleSheet.create({ value: { maxWidth: '35%' } });
