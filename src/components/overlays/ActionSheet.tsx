import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = {
  label: string;
  icon: IconName;
  /** What the action does or, for a disabled one, why it is unavailable. */
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

type Props = Omit<SheetProps, 'children' | 'contentLayout'> & { actions: readonly SheetAction[] };

/** A menu. It calls `onClose` before the chosen action, so the action can open another overlay. */
export function ActionSheet({ actions, ...sheetProps }: Props): ReactNode {
  return (
    <Sheet contentLayout="rows" {...sheetProps}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          icon={action.icon}
          title={action.label}
          titleColor={action.isDestructive ? 'danger' : 'text'}
          subtitle={action.description}
          disabled={action.isDisabled}
          style={styles.row}
          onPress={() => {
            sheetProps.onClose();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 54 } });
