import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { useAppStore } from '../../hooks/useAppStore';
import type { MidiDirection } from '../../services/midi/MidiPort';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/tokens';

/** The icon of a MIDI direction, with a light that is on while messages pass. */
export function MidiActivityTile({ direction }: { direction: MidiDirection }): ReactNode {
  const styles = useStyles();
  const { status, isActive } = useAppStore('midi', (state) => state[direction]);
  return (
    <View>
      <IconTile icon={direction === 'input' ? 'enter-outline' : 'exit-outline'} />
      {status === 'open' && (
        <View
          accessible
          role="img"
          aria-label={`MIDI ${direction} ${isActive ? 'active' : 'idle'}`}
          style={[styles.light, isActive && styles.activeLight]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  light: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.placeholder,
  },
  activeLight: { backgroundColor: palette.success },
}));
