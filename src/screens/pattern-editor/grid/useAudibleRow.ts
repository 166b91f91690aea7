import { useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '../../../hooks/useAnimationFrames';
import { useAppStore, useStores } from '../../../hooks/useAppStore';
import { useIsDocumentPlaying } from '../../../hooks/useIsDocumentPlaying';

/** Returns the row that plays in the visible pattern while the cursor does not follow it. */
export function useAudibleRow(): SharedValue<number | null> {
  const { editor, playback } = useStores();
  const isFollowing = useAppStore('editor', (state) => state.isFollowing);
  const isActive = useIsDocumentPlaying() && !isFollowing;
  const audibleRow = useSharedValue<number | null>(null);

  useEffect(() => audibleRow.set(null), [audibleRow, isActive]);
  useAnimationFrames(isActive, () => {
    const position = playback.getState().getAudiblePosition();
    audibleRow.set(
      position?.patternIndex === editor.getState().patternIndex ? position.rowIndex : null,
    );
  });

  return audibleRow;
}
