import type { ReactNode } from 'react';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { HorizontalStack } from '../../components/HorizontalStack';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useModuleDisplayName } from './useModuleDisplayName';

const SAVE_STATUS_LABELS = { saving: 'Saving', saved: 'Saved' };

/** The module's name and save status, followed by `children`. */
export function ModuleHeader({ children }: { children: ReactNode }): ReactNode {
  const name = useModuleDisplayName();
  const channelCount = useAppStore('document', ({ module }) => module.channelCount);
  const saveStatus = useAppStore('autosave', (autosave) => autosave.saveStatus);
  const { saveNow } = useActions('autosave');
  const hasFailed = saveStatus === 'failed';

  return (
    <BackHeader
      title={name}
      subtitle={
        hasFailed ? 'Not saved' : `${channelCount} channels · ${SAVE_STATUS_LABELS[saveStatus]}`
      }
      subtitleColor={hasFailed ? 'danger' : 'textMuted'}
    >
      <HorizontalStack>
        {hasFailed && (
          <Button label="Retry" variant="danger" shape="tool" onPress={() => void saveNow()} />
        )}
        {children}
      </HorizontalStack>
    </BackHeader>
  );
}
