import type { ReactNode } from 'react';

import { ActionSheet } from '../../components/overlays/ActionSheet';
import { formatTwoDigits } from '../../core/common/formatting';
import { useActions } from '../../hooks/useAppStore';

type Props = { patternIndex: number; onEditPattern: () => void; onClose: () => void };

export function UnusedPatternSheet({ patternIndex, onEditPattern, onClose }: Props): ReactNode {
  const editor = useActions('editor');

  function editPattern(): void {
    editor.viewPattern(patternIndex);
    onEditPattern();
  }

  function playPattern(): void {
    editor.viewPattern(patternIndex);
    editor.playPattern();
  }

  return (
    <ActionSheet
      title={`Pattern ${formatTwoDigits(patternIndex)}`}
      subtitle="Not part of the song, but saved with the module"
      actions={[
        { label: 'Edit pattern', icon: 'create-outline', onPress: editPattern },
        { label: 'Play pattern', icon: 'play', onPress: playPattern },
        {
          label: 'Add to the song',
          icon: 'add',
          onPress: () => editor.appendPosition(patternIndex),
        },
      ]}
      onClose={onClose}
    />
  );
}
