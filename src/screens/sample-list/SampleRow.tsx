import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { HorizontalStack } from '../../components/HorizontalStack';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SampleThumbnail } from '../../components/SampleThumbnail';
import { formatInteger, formatSigned, formatTwoDigits } from '../../core/common/formatting';
import { getSampleLabel } from '../../core/mod-format/getSampleLabel';
import type { Sample } from '../../core/mod-format/Module';
import { usePalette } from '../../theme/ThemeProvider';

type Props = {
  sample: Sample;
  sampleNumber: number;
  isSelected: boolean;
  /** Off where the editor beside the list has that button. An empty slot always has one. */
  hasActionsButton: boolean;
  onPress: (sampleNumber: number) => void;
  onOpenActions: (sampleNumber: number) => void;
};

function describeProperties({ data, volume, finetune }: Sample): string {
  return `${formatInteger(data.length)} B · Vol ${volume} · Fine ${formatSigned(finetune)}`;
}

export const SampleRow = memo(function SampleRow({
  sample,
  sampleNumber,
  isSelected,
  hasActionsButton,
  onPress,
  onOpenActions,
}: Props): ReactNode {
  const palette = usePalette();
  const numberText = formatTwoDigits(sampleNumber);
  const hasData = sample.data.length > 0;
  const isLooped = sample.loopLength > 0;
  const subtitle = hasData ? describeProperties(sample) : undefined;

  return (
    <ListRow
      title={getSampleLabel(sample)}
      titleColor={hasData ? 'text' : 'textMuted'}
      subtitle={subtitle}
      aria-label={`${numberText} ${getSampleLabel(sample)}`}
      accessibilityHint={isLooped ? `${subtitle} · Looped` : subtitle}
      isSelected={isSelected}
      leading={
        <AppText variant="monoCaption" color="textMuted" isCompact>
          {numberText}
        </AppText>
      }
      trailing={
        hasData && (
          <HorizontalStack>
            {isLooped && <Icon name="repeat" size={16} color="accent" />}
            <SampleThumbnail
              sample={sample}
              width={42}
              height={24}
              color={isSelected ? palette.accent : palette.textMuted}
            />
          </HorizontalStack>
        )
      }
      controls={
        (hasActionsButton || !hasData) && (
          <IconButton
            icon={hasData ? 'ellipsis-vertical' : 'add'}
            label={`Actions for slot ${numberText}`}
            variant="plain"
            iconColor="textMuted"
            onPress={() => onOpenActions(sampleNumber)}
          />
        )
      }
      onPress={() => onPress(sampleNumber)}
      onLongPress={() => onOpenActions(sampleNumber)}
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({ row: { minHeight: 60 } });
