import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { HorizontalStack } from '../../components/HorizontalStack';
import { Icon } from '../../components/Icon';
import { ModuleCover } from '../../components/ModuleCover';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StateMessage } from '../../components/StateMessage';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../core/common/formatting';
import type { LibraryEntry } from '../../core/library/LibraryEntry';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import type { HardwareState } from '../../store/hardware/HardwareState';
import { describeLibraryError } from '../../store/library/libraryMessages';
import { SPACING } from '../../theme/tokens';
import { ModulePickerSheet } from '../library/ModulePickerSheet';
import { listUsedSampleNumbers } from './listUsedSampleNumbers';
import { LockedDuringJob } from './LockedDuringJob';
import { PatternPreview } from './PatternPreview';
import { SampleChecklist } from './SampleChecklist';

const CONTENT_SEGMENTS = [
  { value: 'sample', label: 'Samples' },
  { value: 'pattern', label: 'Pattern' },
] as const;

type Props = { entry: LibraryEntry };

/** The chosen module with its samples or one of its patterns. */
export function SourceCard({ entry }: Props): ReactNode {
  const { isPhoneSized } = useLayout();
  const body = <SourceBody entry={entry} />;
  return (
    <Card style={isPhoneSized ? styles.grow : styles.fill}>
      <SourceHeader entry={entry} />
      <Divider />
      {isPhoneSized ? body : <ScrollView contentContainerStyle={styles.grow}>{body}</ScrollView>}
    </Card>
  );
}

function describeSelection({ module, mapping, sampleNumbers }: HardwareState): string {
  if (!module) return 'Not loaded';
  if (mapping) return formatCount(module.patterns.length, 'pattern');
  const usedCount = listUsedSampleNumbers(module).length;
  if (usedCount === 0) return 'No samples';
  return `${sampleNumbers.length} of ${formatCount(usedCount, 'sample')} selected`;
}

function SourceHeader({ entry }: Props): ReactNode {
  const { isPhoneSized } = useLayout();
  const hasContentTabs = useAppStore(
    'hardware',
    ({ target, module }) => target === 'sampler' && module !== null,
  );
  const content = useAppStore('hardware', (state) => state.samplerContent);
  const selectionText = useAppStore('hardware', describeSelection);
  const { selectModule, updateOptions } = useActions('hardware');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <LockedDuringJob>
      <View style={[styles.header, !isPhoneSized && styles.tabletHeader]}>
        <Touchable
          aria-label="Choose module"
          aria-valuetext={entry.displayName}
          style={styles.moduleButton}
          onPress={() => setIsPickerOpen(true)}
        >
          <ModuleCover cover={entry.summary?.cover} size={44} />
          <View style={styles.shrink}>
            <HorizontalStack gap={SPACING.xs}>
              <AppText variant="row" isCompact style={styles.shrink}>
                {entry.displayName}
              </AppText>
              <Icon name="chevron-down" size={16} />
            </HorizontalStack>
            <AppText variant="caption" color="textMuted">
              {selectionText}
            </AppText>
          </View>
        </Touchable>
        {hasContentTabs && (
          <SegmentedControl
            segments={CONTENT_SEGMENTS}
            value={content}
            onChange={(samplerContent) => updateOptions({ samplerContent })}
          />
        )}
      </View>
      {isPickerOpen && (
        <ModulePickerSheet
          title="Export from"
          onSelect={({ id }) => selectModule(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </LockedDuringJob>
  );
}

function SourceBody({ entry }: Props): ReactNode {
  const module = useAppStore('hardware', (state) => state.module);
  const mapping = useAppStore('hardware', (state) => state.mapping);
  const loadError = useAppStore('hardware', (state) => state.loadError);
  const { loadModule } = useActions('hardware');

  if (module && mapping) return <PatternPreview module={module} mapping={mapping} />;
  if (module) return <SampleChecklist module={module} />;
  if (!loadError) {
    return <StateMessage icon="pulse" title="Loading" message="Reading the samples." isLoading />;
  }
  const { message, detail } = describeLibraryError(loadError);
  return (
    <StateMessage icon="alert-circle-outline" iconColor="warning" title={message} message={detail}>
      <Button label="Try again" variant="primary" onPress={() => loadModule(entry.id)} />
    </StateMessage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  tabletHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  moduleButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
