import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HorizontalStack } from '../../components/HorizontalStack';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { getBaseName } from '../../services/retro/remotePaths';
import { createStyleHook } from '../../theme/createStyleHook';
import { getTint } from '../../theme/palettes';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { getTreeNodes, type TreeNode } from './getTreeNodes';

const ROW_HEIGHT = 48;

/** Deeper directories share one indent, so that their names stay readable. */
const MAX_INDENT_DEPTH = 6;

export function DirectoryTree(): ReactNode {
  const styles = useStyles();
  const listings = useAppStore('retro', (state) => state.listings);
  const expandedPaths = useAppStore('retro', (state) => state.expandedPaths);
  const nodes = useMemo(() => getTreeNodes(listings, expandedPaths), [listings, expandedPaths]);
  return (
    <Card style={styles.fill}>
      <FlashList
        data={nodes}
        keyExtractor={(node) => node.path}
        renderItem={({ item }) => <TreeRow {...item} />}
        contentContainerStyle={styles.content}
      />
    </Card>
  );
}

function TreeRow({ path, depth, isExpanded }: TreeNode): ReactNode {
  const styles = useStyles();
  const { openDirectory, toggleDirectory } = useActions('retro');
  const isCurrent = useAppStore('retro', (state) => state.currentPath === path);
  const name = getBaseName(path);
  const color = isCurrent ? 'accent' : 'text';
  const paddingLeft = Math.min(depth, MAX_INDENT_DEPTH) * SPACING.lg;

  return (
    <HorizontalStack gap={0} style={[{ paddingLeft }, isCurrent && styles.currentRow]}>
      <Touchable
        aria-label={`${isExpanded ? 'Collapse' : 'Expand'} ${name}`}
        aria-expanded={isExpanded}
        style={styles.toggle}
        onPress={() => toggleDirectory(path)}
      >
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={14} color="textMuted" />
      </Touchable>
      <Touchable
        aria-label={`Open ${name}`}
        aria-selected={isCurrent}
        style={styles.directory}
        onPress={() => openDirectory(path)}
      >
        <Icon name={isExpanded ? 'folder-open' : 'folder-outline'} color={color} />
        <AppText variant="row" color={color} numberOfLines={1} style={styles.fill}>
          {name}
        </AppText>
      </Touchable>
    </HorizontalStack>
  );
}

const useStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
  content: { paddingVertical: SPACING.sm },
  currentRow: { backgroundColor: getTint(palette.accent) },
  toggle: {
    width: TOUCH_TARGET_SIZE,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  directory: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingRight: SPACING.md,
  },
}));
