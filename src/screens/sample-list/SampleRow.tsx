import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { AppText } from '../../components/AppText';
import { HorizontalStack } from '../../components/HorizontalStack';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SampleThumbnail } from '../../components/SampleThumbnail';
import { formatInteger, formatSigned, formatTwoDigits } from '../../core/common/formatting';
import { getSampleLabel } from '../../core/mod-format/getSampleLabel';
import type { Sample } from '../../core/mod-format/Module';
import { useAppStore } from '../../hooks/useAppStore';
import { usePalette } from '../../theme/ThemeProvider';

type Props = {
  sampleNumber: number;
  isSelected: boolean;
  /** Off where the editor beside the list has that button. An empty slot always has one. */
  hasActionsButton: boolean;
  onPress: (sampleNumber: number) => void;
  onOpenActions: (sampleNumber: number) => void;
};

type RowValues = { label: string; subtitle?: string; isLooped: boolean; data: Int8Array };

function getRowValues(sample: Sample): RowValues {
  const { data, volume, finetune, loopLength } = sample;
  const properties = `${formatInteger(data.length)} B · Vol ${volume} · Fine ${formatSigned(finetune)}`;
  const subtitle = data.length > 0 ? properties : undefined;
  return { label: getSampleLabel(sample), subtitle, isLooped: loopLength > 0, data };
}

export const SampleRow = memo(function SampleRow({
  sampleNumber,
  isSelected,
  hasActionsButton,
  onPress,
  onOpenActions,
}: Props): ReactNode {
  const palette = usePalette();
  const { label, subtitle, isLooped, data } = useAppStore(
    'document',
    useShallow(({ module }) => getRowValues(module.samples[sampleNumber - 1])),
  );
  const numberText = formatTwoDigits(sampleNumber);
  const hasData = data.length > 0;

  return (
    <ListRow
      title={label}
      titleColor={hasData ? 'text' : 'textMuted'}
      subtitle={subtitle}
      aria-label={`${numberText} ${label}`}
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
              sample={{ data }}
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
