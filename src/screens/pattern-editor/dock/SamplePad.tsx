import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TileGrid } from '../../../components/TileGrid';
import { formatTwoDigits } from '../../../core/common/formatting';
import { getSampleLabel } from '../../../core/mod-format/getSampleLabel';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useEditorDensity } from '../../module/useEditorDensity';
import { useScrollToRow } from '../../module/useScrollToRow';
import { useCursorCell } from '../useCursorCell';
import { PadKey } from './PadKey';

// No pad height is a multiple of the row pitch, so a partial row shows that the pad scrolls.
const KEY_HEIGHT = 50;
const ROW_PITCH = 56;

/** Writes a sample number into the cursor's cell. */
export function SamplePad(): ReactNode {
  const columnCount = useEditorDensity() === 'compact' ? 4 : 8;
  const samples = useAppStore('document', ({ module }) => module.samples);
  const cellSampleNumber = useCursorCell()?.cell.sampleNumber ?? 0;
  const { setCellSample } = useActions('editor');
  const currentSampleNumber = useAppStore('editor', (editor) => editor.sampleNumber);
  const rowIndex = Math.floor(((cellSampleNumber || currentSampleNumber) - 1) / columnCount);
  const scrollRef = useRef<ScrollView>(null);
  const scrollViewProps = useScrollToRow(scrollRef, rowIndex, ROW_PITCH);

  return (
    <ScrollView ref={scrollRef} {...scrollViewProps}>
      <TileGrid columnCount={columnCount}>
        {samples.map((sample, index) => (
          <PadKey
            key={index}
            symbol={formatTwoDigits(index + 1)}
            name={getSampleLabel(sample)}
            color={sample.data.length > 0 ? 'sampleNumber' : 'textMuted'}
            isSelected={cellSampleNumber === index + 1}
            style={styles.key}
            onPress={() => setCellSample(index + 1)}
          />
        ))}
      </TileGrid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ key: { height: KEY_HEIGHT } });
