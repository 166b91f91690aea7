import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { formatDuration } from '../../core/common/formatting';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { ModulePropertiesSheet } from '../module-properties/ModulePropertiesSheet';
import { ReadoutValue } from './ReadoutValue';
import { useTransportValues } from './useTransportValues';

/** In a narrower window the speed would push the Link indicator off the screen. */
const SPEED_MIN_WINDOW_WIDTH = 356;

/** Shows BPM, speed and song time, and opens the module's properties. */
export function TempoReadout({ isCompact }: { isCompact: boolean }): ReactNode {
  const styles = useStyles();
  const hasSpeed = useWindowDimensions().width >= SPEED_MIN_WINDOW_WIDTH;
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
        {hasSpeed && <ReadoutValue label="Speed" value={String(speed)} />}
        {!isCompact && <ReadoutValue label="Time" value={formatDuration(elapsedSeconds)} />}
      </Touchable>
      {isSheetOpen && <ModulePropertiesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  readout: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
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
