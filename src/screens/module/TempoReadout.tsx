import { type ReactNode, useState } from 'react';

import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../core/common/formatting';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { ModulePropertiesSheet } from '../module-properties/ModulePropertiesSheet';
import { ReadoutValue } from './ReadoutValue';
import { useTransportValues } from './useTransportValues';

/** Shows BPM, speed and song time, and opens the module's properties. */
export function TempoReadout({ isCompact }: { isCompact: boolean }): ReactNode {
  const styles = useStyles();
  const { bpm, speed, elapsedSeconds } = useTransportValues();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Tempo"
        aria-valuetext={`${bpm} BPM, speed ${speed}`}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.readout, !isCompact && styles.pill]}
      >
        <ReadoutValue label="BPM" value={String(bpm)} />
        <ReadoutValue label="Speed" value={String(speed)} />
        {!isCompact && <ReadoutValue label="Time" value={formatDuration(elapsedSeconds)} />}
      </Touchable>
      {isSheetOpen && <ModulePropertiesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  readout: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  pill: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
