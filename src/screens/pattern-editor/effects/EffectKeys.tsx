import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Sheet } from '../../../components/overlays/Sheet';
import { TileGrid } from '../../../components/TileGrid';
import { Effect } from '../../../core/mod-format/Effect';
import { type Cell, hasEffect } from '../../../core/mod-format/Module';
import { useElementSize } from '../../../hooks/useElementSize';
import { TOUCH_TARGET_SIZE } from '../../../theme/tokens';
import { useEditorDensity } from '../../module/useEditorDensity';
import { PadKey } from '../dock/PadKey';
import { getEffectDefinition } from './effectCatalog';
import type { EffectDefinition } from './EffectDefinition';
import { EXTENDED_EFFECTS } from './extendedEffects';
import { MAIN_EFFECTS } from './mainEffects';

/** The compact pad scrolls, so it starts with the effects that songs use most. */
const COMMON_EFFECTS = [Effect.SetVolume, Effect.VolumeSlide, Effect.Arpeggio, Effect.Vibrato];
const COMPACT_ORDER = [...new Set([...COMMON_EFFECTS, ...MAIN_EFFECTS.keys()])];

const KEY_GAP = 6;
const PREFERRED_KEY_PITCH = 80;

type Props = { cell: Cell; onSelect: (effect: number, parameter: number) => void };

/** Half a key at the right edge shows that the row scrolls. */
function getCompactKeyWidth(rowWidth: number): number {
  const visibleKeyCount = Math.floor(rowWidth / PREFERRED_KEY_PITCH) + 0.5;
  return Math.max(rowWidth / visibleKeyCount - KEY_GAP, TOUCH_TARGET_SIZE);
}

export function EffectKeys({ cell, onSelect }: Props): ReactNode {
  const isCompact = useEditorDensity() === 'compact';
  const [isExtendedSheetOpen, setIsExtendedSheetOpen] = useState(false);
  const [rowSize, handleRowLayout] = useElementSize();
  const currentDefinition = hasEffect(cell) ? getEffectDefinition(cell) : undefined;

  /** Picking the effect that the cell already has keeps its parameter. */
  function selectEffect(effect: number, definition: EffectDefinition): void {
    setIsExtendedSheetOpen(false);
    onSelect(
      effect,
      definition === currentDefinition ? cell.parameter : definition.defaultParameter,
    );
  }

  const keys = (isCompact ? COMPACT_ORDER : [...MAIN_EFFECTS.keys()]).map((effect) => {
    const definition = MAIN_EFFECTS[effect];
    return (
      <PadKey
        key={effect}
        symbol={definition.notation[0]}
        name={definition.shortName}
        color={definition.color}
        isSelected={hasEffect(cell) && cell.effect === effect}
        style={isCompact && { width: getCompactKeyWidth(rowSize.width) }}
        onPress={() =>
          effect === Effect.Extended
            ? setIsExtendedSheetOpen(true)
            : selectEffect(effect, definition)
        }
      />
    );
  });

  return (
    <>
      {isCompact ? (
        <ScrollView
          horizontal
          onLayout={handleRowLayout}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.compactKeys}
        >
          {keys}
        </ScrollView>
      ) : (
        <TileGrid columnCount={8} style={StyleSheet.absoluteFill}>
          {keys}
        </TileGrid>
      )}
      {isExtendedSheetOpen && (
        <Sheet title="Extended effects" onClose={() => setIsExtendedSheetOpen(false)}>
          <TileGrid columnCount={4}>
            {EXTENDED_EFFECTS.map((definition) => (
              <PadKey
                key={definition.notation}
                symbol={definition.notation.slice(0, 2)}
                name={definition.shortName}
                color={definition.color}
                isSelected={definition === currentDefinition}
                style={styles.extendedKey}
                onPress={() => selectEffect(Effect.Extended, definition)}
              />
            ))}
          </TileGrid>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compactKeys: { gap: KEY_GAP },
  extendedKey: { minHeight: 60 },
});
