import { type ReactNode, useMemo } from 'react';

import { ModuleCover } from '../../components/ModuleCover';
import { ActionSheet, type SheetAction } from '../../components/overlays/ActionSheet';
import { formatTwoDigits } from '../../core/common/formatting';
import { createCover } from '../../core/library/createCover';
import type { Module } from '../../core/mod-format/Module';
import { useActions } from '../../hooks/useAppStore';
import { MAX_CLIPBOARD_MINUTES } from '../../store/audio-export/createAudioExportStore';

type Props = {
  module: Module;
  /** Heads the sheet and names the files. */
  name: string;
  /** Adds the actions for this pattern. */
  patternIndex?: number;
  extraActions?: readonly SheetAction[];
  onClose: () => void;
};

export function ShareSheet({
  module,
  name,
  patternIndex,
  extraActions = [],
  onClose,
}: Props): ReactNode {
  const { shareModule, shareAudio, copyAudio } = useActions('audioExport');
  const cover = useMemo(() => createCover(module), [module]);

  const actions: SheetAction[] = [
    {
      label: 'Share module file',
      icon: 'share-outline',
      description: 'A .mod file for other trackers and players',
      onPress: () => shareModule({ module, name }),
    },
    {
      label: 'Export song as WAV',
      icon: 'pulse',
      description: 'Plays once through, in 16-bit stereo',
      onPress: () => shareAudio({ module, name }),
    },
    {
      label: 'Copy song audio',
      icon: 'clipboard-outline',
      description: `Up to ${MAX_CLIPBOARD_MINUTES} minutes, to paste in another app`,
      onPress: () => copyAudio({ module, name }),
    },
  ];
  if (patternIndex !== undefined) {
    const description = `Pattern ${formatTwoDigits(patternIndex)} only`;
    actions.push(
      {
        label: 'Export pattern as WAV',
        icon: 'grid-outline',
        description,
        onPress: () => shareAudio({ module, name, patternIndex }),
      },
      {
        label: 'Copy pattern audio',
        icon: 'copy-outline',
        description,
        onPress: () => copyAudio({ module, name, patternIndex }),
      },
    );
  }

  return (
    <ActionSheet
      title={name}
      subtitle="Share and export"
      leading={<ModuleCover cover={cover} />}
      actions={[...actions, ...extraActions]}
      onClose={onClose}
    />
  );
}
