import { type ReactNode, useState } from 'react';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { formatTwoDigits } from '../../../core/common/formatting';
import { getSampleLabel } from '../../../core/mod-format/getSampleLabel';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { createStyleHook } from '../../../theme/createStyleHook';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { SamplePickerSheet } from '../samples/SamplePickerSheet';
import { useRecordNewSample } from '../samples/useRecordNewSample';
import { EntryModeLabel } from './EntryModeLabel';

export function CurrentSampleButton(): ReactNode {
  const styles = useStyles();
  const sampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const label = useAppStore('document', ({ module }) =>
    getSampleLabel(module.samples[sampleNumber - 1]),
  );
  const { auditionSample } = useActions('editor');
  const recordNewSample = useRecordNewSample();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="Current sample"
        aria-valuetext={`${formatTwoDigits(sampleNumber)} ${label}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText variant="tool" isCentered isCompact>
          <AppText variant="mono" color="sampleNumber" isCompact>
            {formatTwoDigits(sampleNumber)}
          </AppText>{' '}
          {label}
        </AppText>
        <EntryModeLabel />
      </Touchable>
      {isPickerOpen && (
        <SamplePickerSheet
          title="Sample"
          subtitle="The sound that the keys play"
          onSelect={auditionSample}
          onRecord={recordNewSample}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  button: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tool,
    backgroundColor: palette.surfaceRaised,
  },
}));
