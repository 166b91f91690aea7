import { Fragment, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { HorizontalStack } from '../../components/HorizontalStack';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PromptDialog } from '../../components/overlays/PromptDialog';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../core/common/formatting';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import {
  arePathsEqual,
  getBaseName,
  getParentPath,
  getPathPrefixes,
  isValidRemoteName,
  joinPath,
  MAX_NAME_LENGTH,
  ROOT_PATH,
} from '../../services/retro/remotePaths';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

/** The path of the current directory, and the actions on it. */
export function DirectoryBar(): ReactNode {
  const { isNarrow, isWide } = useLayout();
  const { openDirectory, refreshDevice, createDirectory } = useActions('retro');
  const currentPath = useAppStore('retro', (state) => state.currentPath);
  const files = useAppStore('retro', (state) => state.listings[state.currentPath]);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const isRoot = currentPath === ROOT_PATH;
  const hasUpButton = !isWide && !isRoot;

  function validateName(name: string): string | undefined {
    if (name === '') return 'Enter a name';
    if (!isValidRemoteName(name)) return 'Leave out accents, a final dot and \\ / : * ? " < > |';
    const path = joinPath(currentPath, name);
    return files?.some((file) => arePathsEqual(file.path, path)) ? 'This name is taken' : undefined;
  }

  return (
    <HorizontalStack gap={0} style={[styles.bar, !hasUpButton && styles.indentedBar]}>
      {hasUpButton && (
        <IconButton
          icon="chevron-back"
          label="Enclosing folder"
          variant="plain"
          onPress={() => openDirectory(getParentPath(currentPath))}
        />
      )}
      <Breadcrumbs currentPath={currentPath} onSelect={openDirectory} />
      {files && !isNarrow && (
        <AppText variant="caption" color="textMuted" isCompact style={styles.count}>
          {formatCount(files.length, 'item')}
        </AppText>
      )}
      <IconButton icon="refresh" label="Refresh" variant="plain" onPress={refreshDevice} />
      {!isRoot && (
        <IconButton
          icon="add"
          label="New folder"
          variant="plain"
          onPress={() => setIsPromptOpen(true)}
        />
      )}
      {isPromptOpen && (
        <PromptDialog
          icon="folder-outline"
          title="New folder"
          fieldLabel="Name"
          maxLength={MAX_NAME_LENGTH}
          submitLabel="Create"
          validateText={validateName}
          onSubmit={createDirectory}
          onClose={() => setIsPromptOpen(false)}
        />
      )}
    </HorizontalStack>
  );
}

type BreadcrumbsProps = { currentPath: string; onSelect: (path: string) => void };

function Breadcrumbs({ currentPath, onSelect }: BreadcrumbsProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const paths = currentPath === ROOT_PATH ? [ROOT_PATH] : getPathPrefixes(currentPath).slice(1);
  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.segments}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
    >
      {paths.map((path, index) => (
        <Fragment key={path}>
          {index > 0 && <Icon name="chevron-forward" size={14} color="textMuted" />}
          <Touchable
            aria-label={`Go to ${path}`}
            style={styles.segment}
            onPress={() => onSelect(path)}
          >
            <AppText variant="row" color={path === currentPath ? 'text' : 'textMuted'} isCompact>
              {getBaseName(path) || 'Storage'}
            </AppText>
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
  indentedBar: { paddingLeft: SPACING.md },
  count: { paddingHorizontal: SPACING.sm },
  segments: { alignItems: 'center', gap: SPACING.xs },
  segment: {
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
});
