import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatNote, SEMITONES_PER_OCTAVE } from '../../core/mod-format/notes';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { BLACK_KEY_HEIGHT, type PianoKeyLayout } from './pianoLayout';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

type Props = {
  layout: PianoKeyLayout;
  isPressed: boolean;
  /** Called by screen readers only; `Piano` handles touches. */
  onActivate: (note: number) => void;
};

export const PianoKey = memo(function PianoKey({
  layout,
  isPressed,
  onActivate,
}: Props): ReactNode {
  const styles = useStyles();
  const { note, isBlack, left, width } = layout;
  return (
    <View
      accessible
      role="button"
      aria-label={formatNote(note)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onActivate(note)}
      style={[
        isBlack ? styles.blackFrame : styles.whiteFrame,
        { left: `${left * 100}%`, width: `${width * 100}%` },
      ]}
    >
      <View
        style={[styles.key, isBlack ? styles.black : styles.white, isPressed && styles.pressed]}
      >
        {note % SEMITONES_PER_OCTAVE === 0 && (
          <AppText variant="monoCaption" color={isPressed ? 'onAccent' : 'keyLabel'} isCompact>
            {formatNote(note)}
          </AppText>
        )}
      </View>
    </View>
  );
});

const useStyles = createStyleHook((palette) => ({
  whiteFrame: { position: 'absolute', height: '100%', paddingHorizontal: 1.5 },
  blackFrame: { position: 'absolute', height: `${BLACK_KEY_HEIGHT * 100}%`, zIndex: 1 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xs,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
  },
  white: {
    backgroundColor: palette.whiteKey,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    borderWidth: 0.5,
    borderColor: palette.border,
  },
  black: {
    backgroundColor: palette.blackKey,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: palette.scrim,
  },
  pressed: { backgroundColor: palette.accent },
}));
