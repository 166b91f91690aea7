import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/tokens';
import { EditTiles } from './EditTiles';
import { EmptySlot } from './EmptySlot';
import { SamplePiano } from './SamplePiano';
import { SampleProperties } from './SampleProperties';
import type { OpenSheet } from './sheets/SampleSheetName';
import { useSampleSelector } from './useCurrentSample';
import { Waveform } from './waveform/Waveform';

/** The least width at which the tools and the properties each fit one row. */
const REGULAR_MIN_WIDTH = 690;
/** In a lower window, the tools and the piano shrink so that nothing needs scrolling. */
const REGULAR_MIN_HEIGHT = 720;

type Props = {
  /** The part of the window's width that a list beside the editor takes. */
  sidebarWidth?: number;
  onOpenSheet: OpenSheet;
};

/** Fills its parent with the editor of the current slot, without a header. */
export function SampleEditor({ sidebarWidth = 0, onOpenSheet }: Props): ReactNode {
  const { data, sampleNumber } = useSampleSelector(({ data }, sampleNumber) => ({
    data,
    sampleNumber,
  }));
  const { width, height } = useWindowDimensions();
  const { isShort, isNarrow } = useLayout();
  const hasSideTools = isShort && !isNarrow;
  const isCompact = width - sidebarWidth < REGULAR_MIN_WIDTH || hasSideTools;
  const isDense = height < REGULAR_MIN_HEIGHT;
  if (data.length === 0) return <EmptySlot onOpenSheet={onOpenSheet} />;

  const waveform = (
    <Waveform key={sampleNumber} data={data} onPressLoopHandle={() => onOpenSheet('loop')} />
  );
  const tools = (
    <>
      <EditTiles
        isCompact={isCompact}
        isDense={isDense && !hasSideTools}
        onOpenSheet={onOpenSheet}
      />
      <SampleProperties
        key={sampleNumber}
        isCompact={isCompact}
        style={[
          isCompact && isDense && styles.denseProperties,
          hasSideTools && styles.sideProperties,
        ]}
      />
    </>
  );

  if (hasSideTools) {
    return (
      <View style={styles.row}>
        <View style={styles.column}>
          {waveform}
          <SamplePiano isDense={isDense} />
        </View>
        <ScrollView
          style={styles.sideTools}
          contentContainerStyle={styles.scrollContent}
          bounces={false}
        >
          {tools}
        </ScrollView>
      </View>
    );
  }
  return (
    <View style={styles.column}>
      <ScrollView contentContainerStyle={styles.scrollContent} bounces={false}>
        {waveform}
        {tools}
      </ScrollView>
      <SamplePiano isDense={isDense} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACING.sm },
  row: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  sideTools: { flexGrow: 0, width: 324 },
  denseProperties: { paddingVertical: SPACING.sm },
  sideProperties: { flexGrow: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.sm },
});
