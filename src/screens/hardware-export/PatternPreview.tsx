import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { HorizontalStack } from '../../components/HorizontalStack';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { StateMessage } from '../../components/StateMessage';
import { Stepper } from '../../components/Stepper';
import { formatCount, formatTwoDigits } from '../../core/common/formatting';
import { createRange } from '../../core/common/numbers';
import type { Module } from '../../core/mod-format/Module';
import { countNotes, type PatternMapping } from '../../core/volca/mapPattern';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useElementSize } from '../../hooks/useElementSize';
import { getExportedSampleName } from '../../store/hardware/getExportedSampleName';
import { SPACING } from '../../theme/tokens';
import { describeOmissions } from './describeOmissions';
import { LockedDuringJob } from './LockedDuringJob';
import { MAX_PAGE_COUNT, PAGE_GAP, StepStrip } from './StepStrip';

type Props = { module: Module; mapping: PatternMapping };

export function PatternPreview({ module, mapping }: Props): ReactNode {
  const patternIndex = useAppStore('hardware', (state) => state.patternIndex);
  const { updateOptions } = useActions('hardware');
  return (
    <>
      <ListRow
        title={`${formatCount(mapping.voices.length, 'part')}, ${formatCount(mapping.rowCount, 'step')}`}
        subtitle={`Set the volca to ${Number(mapping.bpm.toFixed(1))} BPM. Anything left out is listed below the parts.`}
        controls={
          <LockedDuringJob>
            <Stepper
              label="Pattern"
              value={patternIndex}
              minimum={0}
              maximum={module.patterns.length - 1}
              formatValue={formatTwoDigits}
              onChange={(value) => updateOptions({ patternIndex: value })}
            />
          </LockedDuringJob>
        }
      />
      <Divider />
      {mapping.voices.length === 0 ? (
        <StateMessage
          icon="grid-outline"
          title="Nothing plays here"
          message="Add notes in the editor, or choose another pattern or module."
        />
      ) : (
        <>
          <PartList module={module} mapping={mapping} />
          <Divider />
          <OmissionList module={module} mapping={mapping} />
        </>
      )}
    </>
  );
}

function PartList({ module, mapping }: Props): ReactNode {
  const [{ width }, handleLayout] = useElementSize();
  const firstSlot = useAppStore('hardware', (state) => state.firstSlot);
  const firstPatternSlot = useAppStore('hardware', (state) => state.firstPatternSlot);
  const sampleNumbers = useAppStore('hardware', (state) => state.plan.sampleNumbers);
  return (
    <View style={styles.section}>
      <HorizontalStack gap={PAGE_GAP} onLayout={handleLayout}>
        {createRange(MAX_PAGE_COUNT).map((pageIndex) => (
          <AppText key={pageIndex} variant="label" color="textMuted" isCompact style={styles.fill}>
            {pageIndex < mapping.pageCount && `Pattern ${firstPatternSlot + pageIndex + 1}`}
          </AppText>
        ))}
      </HorizontalStack>
      {mapping.voices.map((voice, partIndex) => {
        const name = getExportedSampleName(module, voice.sampleNumber);
        const slot = firstSlot + sampleNumbers.indexOf(voice.sampleNumber);
        const noteCount = formatCount(countNotes([voice]), 'note');
        return (
          <View
            key={partIndex}
            accessible
            style={styles.part}
            aria-label={`Part ${partIndex + 1}: ${name}, slot ${slot}, ${noteCount}`}
          >
            <HorizontalStack>
              <AppText variant="monoCaption" color="textMuted" isCompact>
                {partIndex + 1}
              </AppText>
              <AppText variant="tool" isCompact style={styles.fill}>
                {name}
              </AppText>
              <AppText variant="caption" color="textMuted" isCompact>
                Slot {slot}
              </AppText>
            </HorizontalStack>
            <StepStrip events={voice.events} width={width} />
          </View>
        );
      })}
    </View>
  );
}

function OmissionList({ module, mapping }: Props): ReactNode {
  const descriptions = describeOmissions(mapping.omissions, module);
  if (descriptions.length === 0) {
    return (
      <ListRow
        leading={<Icon name="checkmark-circle" color="success" />}
        title="Everything carries over"
      />
    );
  }
  return (
    <>
      <AppText role="heading" variant="overline" color="textMuted" style={styles.heading}>
        Not carried over
      </AppText>
      {descriptions.map(({ title, detail }) => (
        <ListRow
          key={title}
          leading={<Icon name="alert-circle-outline" color="warning" />}
          title={title}
          subtitle={detail}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  section: { padding: SPACING.lg, gap: SPACING.md },
  part: { gap: 2 },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  fill: { flex: 1 },
});
