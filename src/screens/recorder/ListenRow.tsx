import { type ReactNode, useEffect } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Sample } from '../../core/mod-format/Module';
import { useActions, useAppStore } from '../../hooks/useAppStore';

const PREVIEW_ID = 'recording';

export function ListenRow({ sample }: { sample: Sample }): ReactNode {
  const isPlaying = useAppStore('playback', (state) => state.previewIds.includes(PREVIEW_ID));
  const { startPreview, stopPreview } = useActions('playback');

  useEffect(() => () => stopPreview(PREVIEW_ID), [sample, stopPreview]);

  return (
    <ListRow
      leading={<IconTile icon={isPlaying ? 'stop' : 'play'} color="accent" />}
      title={isPlaying ? 'Stop listening' : 'Listen'}
      subtitle="As it will sound on C-3"
      onPress={() => (isPlaying ? stopPreview(PREVIEW_ID) : startPreview(PREVIEW_ID, { sample }))}
    />
  );
}
