import type { ReactNode } from 'react';

import { ProgressBar } from '../ProgressBar';
import { Dialog, type DialogProps } from './Dialog';

type Props = Pick<DialogProps, 'icon' | 'title' | 'message'> & {
  /** 0..1. */
  progress: number;
  onCancel: () => void;
};

export function ProgressDialog({ progress, onCancel, ...dialogProps }: Props): ReactNode {
  return (
    <Dialog buttons={[{ label: 'Cancel', onPress: onCancel }]} onClose={onCancel} {...dialogProps}>
      <ProgressBar label="Progress" progress={progress} />
    </Dialog>
  );
}
