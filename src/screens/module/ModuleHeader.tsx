import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { formatTwoDigits } from '../../core/common/formatting';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/tokens';
import { useModuleDisplayName } from './useModuleDisplayName';
import { useModuleLayout } from './useModuleLayout';

const SAVE_STATUS_LABELS = { saving: 'Saving', saved: 'Saved', failed: 'Not saved' };

/** The module's name and save status, followed by `children`. */
export function ModuleHeader({ children }: { children: ReactNode }): ReactNode {
  const { hasSideDock } = useModuleLayout();
  const name = useModuleDisplayName();
  const contextLabel = useContextLabel();
  const saveStatus = useAppStore('autosave', (autosave) => autosave.saveStatus);
  const { saveNow } = useActions('autosave');
  const hasFailed = saveStatus === 'failed';
  const statusLabel = SAVE_STATUS_LABELS[saveStatus];

  return (
    <BackHeader
      title={name}
      subtitle={hasFailed || hasSideDock ? statusLabel : `${contextLabel} · ${statusLabel}`}
      subtitleColor={hasFailed ? 'danger' : 'textMuted'}
    >
      {hasFailed && (
        <Button
          label="Retry"
          variant="danger"
          shape="tool"
          style={styles.retry}
          onPress={() => void saveNow()}
        />
      )}
      {children}
    </BackHeader>
  );
}

/** The channel count or, where no order strip shows it, the current position. */
function useContextLabel(): string {
  const { hasOrderStrip } = useModuleLayout();
  const channelCount = useAppStore('document', ({ module }) => module.channelCount);
  const orders = useAppStore('document', ({ module }) => module.orders);
  return useAppStore('editor', ({ position, patternIndex }) => {
    if (hasOrderStrip) return `${channelCount} channels`;
    return orders[position] === patternIndex
      ? `Position ${formatTwoDigits(position)}`
      : 'Unused pattern';
  });
}

const styles = StyleSheet.create({ retry: { marginHorizontal: SPACING.xs } });
