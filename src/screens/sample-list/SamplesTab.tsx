import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { HorizontalStack } from '../../components/HorizontalStack';
import { useActions } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useStackNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { describeSlot } from '../sample-editor/describeSample';
import { SampleEditor } from '../sample-editor/SampleEditor';
import { SampleHeaderActions } from '../sample-editor/SampleHeaderActions';
import type { OpenSheet, SampleSheetName } from '../sample-editor/sheets/SampleSheetName';
import { SampleSheets } from '../sample-editor/sheets/SampleSheets';
import { useSampleSelector } from '../sample-editor/useCurrentSample';
import { SampleList } from './SampleList';

const LIST_WIDTH = 320;

/** The Sample List, with the Sample Editor beside it in a wide window. */
export function SamplesTab(): ReactNode {
  const { isWide } = useLayout();
  const navigation = useStackNavigation();
  const { selectSample } = useActions('editor');
  const [sheetName, setSheetName] = useState<SampleSheetName | null>(null);

  const openEditor = useStableCallback((sampleNumber: number) => {
    selectSample(sampleNumber);
    if (!isWide) navigation.navigate('SampleEditor');
  });
  const openActions = useStableCallback((sampleNumber: number) => {
    selectSample(sampleNumber);
    setSheetName('slot');
  });

  return (
    <View style={styles.panes}>
      <SampleList
        isStandalone={!isWide}
        onPressSlot={openEditor}
        onOpenActions={openActions}
        style={isWide ? styles.sidebar : styles.fill}
      />
      {isWide && <EditorPane onOpenSheet={setSheetName} />}
      <SampleSheets sheetName={sheetName} onChange={setSheetName} />
    </View>
  );
}

function EditorPane({ onOpenSheet }: { onOpenSheet: OpenSheet }): ReactNode {
  const { title, subtitle } = useSampleSelector(describeSlot);
  return (
    <View style={styles.editorPane}>
      <HorizontalStack>
        <View style={styles.titles}>
          <AppText role="heading" variant="title" isCompact>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted" isCompact>
            {subtitle}
          </AppText>
        </View>
        <SampleHeaderActions onOpenSheet={onOpenSheet} />
      </HorizontalStack>
      <SampleEditor sidebarWidth={LIST_WIDTH} onOpenSheet={onOpenSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.sm },
  sidebar: { width: LIST_WIDTH },
  fill: { flex: 1 },
  editorPane: { flex: 1, gap: SPACING.sm },
  titles: { flex: 1, paddingLeft: SPACING.sm },
});
