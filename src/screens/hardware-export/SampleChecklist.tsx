import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { HorizontalStack } from '../../components/HorizontalStack';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SampleThumbnail } from '../../components/SampleThumbnail';
import { StateMessage } from '../../components/StateMessage';
import { formatCount, formatTwoDigits } from '../../core/common/formatting';
import { exceedsCapacity } from '../../core/logue/fitSample';
import type { Module, Sample } from '../../core/mod-format/Module';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { getExportedSampleName } from '../../store/hardware/getExportedSampleName';
import { getSampleStatus, isJobActive } from '../../store/hardware/HardwareState';
import { usePalette } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { describeFit } from './hardwareMessages';
import { listUsedSampleNumbers } from './listUsedSampleNumbers';
import { StatusBadge } from './StatusBadge';

export function SampleChecklist({ module }: { module: Module }): ReactNode {
  const usedSampleNumbers = listUsedSampleNumbers(module);
  const emptySlotCount = module.samples.length - usedSampleNumbers.length;
  const selectedCount = useAppStore('hardware', (state) => state.sampleNumbers.length);
  const isLocked = useAppStore('hardware', isJobActive);
  const { updateOptions } = useActions('hardware');
  const areAllSelected = selectedCount === usedSampleNumbers.length;

  if (usedSampleNumbers.length === 0) {
    return (
      <StateMessage
        icon="pulse"
        title="No samples here"
        message="Every slot of this module is empty. Record or import a sound, or choose another module."
      />
    );
  }
  return (
    <>
      {usedSampleNumbers.map((sampleNumber) => (
        <SampleRow
          key={sampleNumber}
          sample={module.samples[sampleNumber - 1]}
          sampleNumber={sampleNumber}
          name={getExportedSampleName(module, sampleNumber)}
        />
      ))}
      <HorizontalStack style={styles.footer}>
        <AppText variant="caption" color="textMuted" style={styles.footerText}>
          {emptySlotCount > 0 && `${formatCount(emptySlotCount, 'empty slot')} cannot be exported.`}
        </AppText>
        <Button
          label={areAllSelected ? 'Select none' : 'Select all'}
          disabled={isLocked}
          onPress={() => updateOptions({ sampleNumbers: areAllSelected ? [] : usedSampleNumbers })}
        />
      </HorizontalStack>
    </>
  );
}

type RowProps = { sample: Sample; sampleNumber: number; name: string };

const SampleRow = memo(function SampleRow({ sample, sampleNumber, name }: RowProps): ReactNode {
  const palette = usePalette();
  const { isPhoneSized } = useLayout();
  const isSynth = useAppStore('hardware', (state) => state.target === 'synth');
  const fitMethod = useAppStore('hardware', (state) => state.fitMethod);
  const status = useAppStore('hardware', (state) => getSampleStatus(state, sampleNumber));
  const isLocked = useAppStore('hardware', isJobActive);
  const slot = useAppStore('hardware', ({ sampleNumbers, firstSlot }) =>
    sampleNumbers.includes(sampleNumber) ? firstSlot + sampleNumbers.indexOf(sampleNumber) : null,
  );
  const { toggleSample } = useActions('hardware');
  const isChecked = slot !== null;
  const hasSlotBadge = isChecked && !isSynth;
  const isTooLong = isSynth && exceedsCapacity(sample);

  return (
    <>
      <ListRow
        role="checkbox"
        aria-label={`${formatTwoDigits(sampleNumber)} ${name}`}
        aria-checked={isChecked}
        disabled={isLocked && !isChecked}
        title={name}
        subtitle={
          isTooLong ? describeFit(sample, fitMethod) : formatCount(sample.data.length, 'byte')
        }
        subtitleColor={isTooLong ? 'warning' : 'textMuted'}
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={24}
            color={isChecked ? 'accent' : 'textMuted'}
          />
        }
        trailing={
          <>
            {hasSlotBadge && <Badge label={`Slot ${slot}`} />}
            {status && <StatusBadge status={status} />}
            {!(isPhoneSized && (hasSlotBadge || status)) && (
              <SampleThumbnail
                sample={sample}
                width={isPhoneSized ? 48 : 90}
                height={24}
                color={palette.textMuted}
              />
            )}
          </>
        }
        controls={isSynth && <PreviewButton sampleNumber={sampleNumber} name={name} />}
        style={!isPhoneSized && styles.tabletRow}
        onPress={() => toggleSample(sampleNumber)}
      />
      <Divider />
    </>
  );
});

function PreviewButton({ sampleNumber, name }: Omit<RowProps, 'sample'>): ReactNode {
  const isPlaying = useAppStore(
    'hardware',
    (state) => state.previewedSampleNumber === sampleNumber,
  );
  const { previewOscillator } = useActions('hardware');
  return (
    <IconButton
      icon={isPlaying ? 'stop' : 'play'}
      label={`${isPlaying ? 'Stop' : 'Preview'} ${name}`}
      variant={isPlaying ? 'tinted' : 'secondary'}
      onPress={() => previewOscillator(isPlaying ? null : sampleNumber)}
    />
  );
}

const styles = StyleSheet.create({
  tabletRow: { minHeight: 72 },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  footerText: { flex: 1 },
});
