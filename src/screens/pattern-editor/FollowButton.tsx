import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useIsDocumentPlaying } from '../../hooks/useIsDocumentPlaying';
import { SPACING } from '../../theme/tokens';
import { ToolButton } from './tools/ToolButton';

export function FollowButton(): ReactNode {
  const isFollowing = useAppStore('editor', (editor) => editor.isFollowing);
  const { setFollowing } = useActions('editor');
  return (
    <ToolButton
      label="Follow"
      icon="locate-outline"
      role="switch"
      aria-checked={isFollowing}
      variant={isFollowing ? 'tinted' : 'secondary'}
      onPress={() => setFollowing(!isFollowing)}
    />
  );
}

/** Floats over the grid after a drag has suspended follow, in layouts without `FollowButton`. */
export function ResumeFollowButton(): ReactNode {
  const isPlaying = useIsDocumentPlaying();
  const isFollowing = useAppStore('editor', (editor) => editor.isFollowing);
  const { setFollowing } = useActions('editor');
  if (!isPlaying || isFollowing) return null;
  return (
    <Button
      label="Follow"
      icon="locate-outline"
      variant="primary"
      style={styles.floating}
      onPress={() => setFollowing(true)}
    />
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm },
});
