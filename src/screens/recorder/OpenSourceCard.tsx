import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import type { ExternalSource } from '../../store/recorder/RecorderState';
import { getSourceRowProps } from './sourceRowProps';

type Props = { source: ExternalSource; onChangeSource: () => void };

export function OpenSourceCard({ source, onChangeSource }: Props): ReactNode {
  const isInputOpen = useAppStore('recorder', (state) => state.inputStatus === 'open');
  const { showSourceInterface } = useActions('recorder');
  const controls = (
    <>
      {isInputOpen && source.kind === 'audioUnit' && (
        <IconButton icon="options-outline" label="Show controls" onPress={showSourceInterface} />
      )}
      {isInputOpen && source.kind === 'interAppAudio' && (
        <IconButton icon="open-outline" label="Open app" onPress={showSourceInterface} />
      )}
      <IconButton icon="close" label="Change source" onPress={onChangeSource} />
    </>
  );
  return (
    <Card>
      <ListRow {...getSourceRowProps(source)} controls={controls} />
    </Card>
  );
}
