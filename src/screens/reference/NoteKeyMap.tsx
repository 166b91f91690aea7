import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layOutPianoKeys } from '../../components/piano/pianoLayout';
import { MIN_NOTE, SEMITONES_PER_OCTAVE } from '../../core/mod-format/notes';
import { createStyleHook } from '../../theme/createStyleHook';
import { SPACING } from '../../theme/tokens';
import { formatKeyCode } from './shortcutRows';

const PIANO_KEYS = layOutPianoKeys(MIN_NOTE, 1);

type Props = { title: string; codes: readonly string[] };

/** One piano octave with the keyboard key of each note. */
export function NoteKeyMap({ title, codes }: Props): ReactNode {
  const styles = useStyles();
  const keyLabels = codes.slice(0, SEMITONES_PER_OCTAVE).map(formatKeyCode);
  return (
    <View accessible aria-label={`${title}, from C: ${keyLabels.join(', ')}`} style={styles.map}>
      <View style={styles.piano}>
        {PIANO_KEYS.map(({ note, isBlack, left, width }) => (
          <View
            key={note}
            style={[
              styles.key,
              isBlack && styles.blackKey,
              { left: `${left * 100}%`, width: `${width * 100}%` },
            ]}
          >
            <AppText variant="mono" color={isBlack ? 'whiteKey' : 'blackKey'} isCompact>
              {keyLabels[note - MIN_NOTE]}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color="textMuted" isCentered>
        {title}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  map: { flex: 1, gap: SPACING.xs },
  piano: { height: 76 },
  key: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.xs,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: palette.placeholder,
    backgroundColor: palette.whiteKey,
  },
  blackKey: { zIndex: 1, height: '58%', backgroundColor: palette.blackKey },
}));
