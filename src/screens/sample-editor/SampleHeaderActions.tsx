import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { IconButton } from '../../components/IconButton';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { PreviewButton } from './PreviewButton';
import type { OpenSheet } from './sheets/SampleSheetName';
import { useSampleSelector } from './useCurrentSample';
import { useOpenRecorder } from './useOpenRecorder';

export function SampleHeaderActions({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactNode {
  const hasData = useSampleSelector((sample) => sample.data.length > 0);
  const { isNarrow } = useLayout();
  const openRecorder = useOpenRecorder();
  const variant = isNarrow ? 'plain' : 'secondary';
  return (
    <HorizontalStack gap={isNarrow ? 0 : SPACING.sm}>
      <SampleHistoryButtons variant={variant} />
      <IconButton
        icon="ellipsis-horizontal"
        label="Slot actions"
        variant={variant}
        onPress={() => onOpenSheet('slot')}
      />
      {hasData && !isNarrow && (
        <>
          <Button icon="mic-outline" label="Record" onPress={openRecorder} />
          <PreviewButton style={styles.previewButton} />
        </>
      )}
    </HorizontalStack>
  );
}

export function SampleHistoryButtons({ variant }: { variant: 'plain' | 'secondary' }): ReactNode {
  const { undoStack, redoStack } = useAppStore('document', (state) => state.sampleHistory);
  const { undoSampleEdit, redoSampleEdit } = useActions('document');
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo sample edit"
        variant={variant}
        disabled={undoStack.length === 0}
        onPress={undoSampleEdit}
      />
      <IconButton
        icon="arrow-redo-outline"
        label="Redo sample edit"
        variant={variant}
        disabled={redoStack.length === 0}
        onPress={redoSampleEdit}
      />
    </>
  );
}

const styles = StyleSheet.create({ previewButton: { minWidth: 112 } });
