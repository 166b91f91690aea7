import type { ReactNode } from 'react';

import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { formatTwoDigits } from '../../core/common/formatting';
import { useAppStore } from '../../hooks/useAppStore';
import { describePatternUse } from './describePatternUse';
import { usePositionActions } from './usePositionActions';

type Props = {
  position: number;
  /** Omitted where the pattern is already on screen. */
  onEditPosition?: (position: number) => void;
  onClose: () => void;
};

export function PositionSheet({ position, onEditPosition, onClose }: Props): ReactNode {
  const orders = useAppStore('document', ({ module }) => module.orders);
  const { playAction, insertActions, moveActions, deleteAction } = usePositionActions(position);
  const editActions: SheetAction[] = onEditPosition
    ? [{ label: 'Edit pattern', icon: 'create-outline', onPress: () => onEditPosition(position) }]
    : [];

  // A toast's Undo button stays reachable above the sheet and can remove this position.
  if (position >= orders.length) return null;
  return (
    <ActionSheet
      title={`Position ${formatTwoDigits(position)}`}
      subtitle={`Pattern ${formatTwoDigits(orders[position])} · ${describePatternUse(orders, position)}`}
      actions={[...editActions, playAction, ...insertActions, ...moveActions, deleteAction]}
      onClose={onClose}
    />
  );
}
