import { type ReactNode, useMemo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector, type GestureTouchEvent } from 'react-native-gesture-handler';

import { getOctaveBaseNote } from '../../core/mod-format/notes';
import { useElementSize } from '../../hooks/useElementSize';
import { PianoKey } from './PianoKey';
import { findNoteAt, layOutPianoKeys } from './pianoLayout';
import { type NoteHandlers, usePressedNotes } from './usePressedNotes';

type Props = NoteHandlers & {
  /** 1..3. */
  firstOctave: number;
  octaveCount: number;
  /** Must give the piano a height. */
  style: StyleProp<ViewStyle>;
};

/** A multi-touch keyboard. A finger keeps its key until it lifts, so a slip writes no note. */
export function Piano({ firstOctave, octaveCount, style, ...noteHandlers }: Props): ReactNode {
  const [size, handleLayout] = useElementSize();
  const { pressedNotes, pressNote, releasePointer, releaseAllPointers, tapNote } =
    usePressedNotes(noteHandlers);
  const keys = useMemo(
    () => layOutPianoKeys(getOctaveBaseNote(firstOctave), octaveCount),
    [firstOctave, octaveCount],
  );

  const gesture = useMemo(() => {
    function pressTouches({ changedTouches }: GestureTouchEvent): void {
      for (const { id, x, y } of changedTouches) {
        const note = findNoteAt(keys, x / size.width, y / size.height);
        if (note !== undefined) pressNote(id, note);
      }
    }

    function releaseTouches({ changedTouches }: GestureTouchEvent): void {
      for (const { id } of changedTouches) releasePointer(id);
    }

    // A manual gesture never activates or ends, so no finger cancels another one's key or button.
    return Gesture.Manual()
      .runOnJS(true)
      .onTouchesDown(pressTouches)
      .onTouchesUp(releaseTouches)
      .onTouchesCancelled(releaseTouches)
      .onFinalize(releaseAllPointers);
  }, [keys, size, pressNote, releasePointer, releaseAllPointers]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={style}>
        {keys.map((layout) => (
          <PianoKey
            key={layout.note}
            layout={layout}
            isPressed={pressedNotes.includes(layout.note)}
            onActivate={tapNote}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
