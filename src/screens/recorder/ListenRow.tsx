import { type ReactNode, useEffect } from 'react';

import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import type { Sample } from '../../core/mod-format/Module';
import { usePreview } from '../sample-editor/usePreview';

export function ListenRow({ sample }: { sample: Sample }): ReactNode {
  const { isPlaying, startPreview, stopPreview } = usePreview('recording');
  useEffect(() => stopPreview, [sample, stopPreview]);

  return (
    <ListRow
      leading={<IconTile icon={isPlaying ? 'stop' : 'play'} color="accent" />}
      title={isPlaying ? 'Stop listening' : 'Listen'}
      subtitle="As it will sound on C-3"
      onPress={isPlaying ? stopPreview : () => startPreview({ sample })}
    />
  );
}
