import type { ReactNode } from 'react';

import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { useActions } from '../../../hooks/useAppStore';
import { useEditTarget } from './useEditTarget';

export function FadeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { fadeSelection } = useActions('sampleEditor');
  const { description } = useEditTarget();
  return (
    <ActionSheet
      title="Fade"
      subtitle={description}
      actions={[
        {
          label: 'Fade in',
          icon: 'trending-up-outline',
          description: 'Rises from silence',
          onPress: () => fadeSelection('in'),
        },
        {
          label: 'Fade out',
          icon: 'trending-down-outline',
          description: 'Falls to silence',
          onPress: () => fadeSelection('out'),
        },
      ]}
      onClose={onClose}
    />
  );
}
