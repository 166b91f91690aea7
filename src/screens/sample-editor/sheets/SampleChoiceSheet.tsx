import { Fragment, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { SampleThumbnail } from '../../../components/SampleThumbnail';
import { formatTwoDigits } from '../../../core/common/formatting';
import { getSampleLabel } from '../../../core/mod-format/getSampleLabel';
import type { Sample } from '../../../core/mod-format/Module';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { usePalette } from '../../../theme/ThemeProvider';
import { SPACING } from '../../../theme/tokens';
import { describeLength } from '../describeSample';
import { usePreview } from '../usePreview';

export type SampleGroup = { title: string; samples: readonly Sample[] };

type Props = {
  title: string;
  groups: readonly SampleGroup[];
  /** A loading, empty or error state. */
  children?: ReactNode;
  onClose: () => void;
};

/** Lists samples that the user can hear and then load into the current slot. */
export function SampleChoiceSheet({ title, groups, children, onClose }: Props): ReactNode {
  const palette = usePalette();
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const { loadSample } = useActions('sampleEditor');
  const { isPlaying, startPreview, stopPreview } = usePreview('sample-choice');
  const [previewedSample, setPreviewedSample] = useState<Sample | null>(null);

  function previewSample(sample: Sample): void {
    setPreviewedSample(sample);
    startPreview({ sample });
  }

  function selectSample(sample: Sample): void {
    onClose();
    loadSample(sample);
  }

  function renderSample(sample: Sample, index: number): ReactNode {
    const label = getSampleLabel(sample);
    const isAudible = isPlaying && sample === previewedSample;
    return (
      <ListRow
        key={index}
        title={label}
        subtitle={describeLength(sample.data.length) + (sample.loopLength > 0 ? ' · Looped' : '')}
        leading={
          <SampleThumbnail
            sample={sample}
            width={42}
            height={26}
            color={isAudible ? palette.accent : palette.textMuted}
          />
        }
        controls={
          <IconButton
            icon={isAudible ? 'stop' : 'play'}
            label={`${isAudible ? 'Stop' : 'Preview'} ${label}`}
            variant={isAudible ? 'primary' : 'secondary'}
            onPress={isAudible ? stopPreview : () => previewSample(sample)}
            style={styles.previewButton}
          />
        }
        onPress={() => selectSample(sample)}
      />
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={`Choose a sound for slot ${formatTwoDigits(sampleNumber)}`}
      contentLayout="rows"
      onClose={onClose}
    >
      {groups.map((group) => (
        <Fragment key={group.title}>
          <AppText role="heading" variant="overline" color="textMuted" style={styles.groupTitle}>
            {group.title}
          </AppText>
          {group.samples.map(renderSample)}
        </Fragment>
      ))}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  previewButton: { marginRight: SPACING.sm },
  groupTitle: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
