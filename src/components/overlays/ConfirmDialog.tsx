import type { ReactNode } from 'react';

import { Dialog, type DialogProps } from './Dialog';

type Props = Omit<DialogProps, 'buttons'> & {
  confirmLabel: string;
  isDestructive?: boolean;
  /** Called after `onClose`. */
  onConfirm: () => void;
};

export function ConfirmDialog({
  confirmLabel,
  isDestructive,
  onConfirm,
  ...dialogProps
}: Props): ReactNode {
  function confirmAction(): void {
    dialogProps.onClose();
    onConfirm();
  }

  return (
    <Dialog
      iconColor={isDestructive ? 'danger' : 'accent'}
      buttons={[
        { label: 'Cancel', onPress: dialogProps.onClose },
        {
          label: confirmLabel,
          variant: isDestructive ? 'danger' : 'primary',
          onPress: confirmAction,
        },
      ]}
      {...dialogProps}
    />
  );
}
