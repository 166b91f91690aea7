import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { TileGrid } from '../../../components/TileGrid';
import { formatTwoDigits } from '../../../core/common/formatting';
import { getSampleLabel } from '../../../core/mod-format/getSampleLabel';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { useEditorDensity } from '../../module/useEditorDensity';
import { useCursorCell } from '../useCursorCell';
import { PadKey } from './PadKey';

/** Writes a sample number into the cursor's cell. */
export function SamplePad(): ReactNode {
  const isCompact = useEditorDensity() === 'compact';
  const samples = useAppStore('document', ({ module }) => module.samples);
  const cellSampleNumber = useCursorCell()?.cell.sampleNumber;
  const { setCellSample } = useActions('editor');
  return (
    <ScrollView>
      <TileGrid columnCount={isCompact ? 4 : 8}>
        {samples.map((sample, index) => (
          <PadKey
            key={index}
            symbol={formatTwoDigits(index + 1)}
            name={getSampleLabel(sample)}
            color={sample.data.length > 0 ? 'sampleNumber' : 'textMuted'}
            isSelected={cellSampleNumber === index + 1}
            onPress={() => setCellSample(index + 1)}
          />
        ))}
      </TileGrid>
    </ScrollView>
  );
}
