import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { PromptDialog } from '../../components/overlays/PromptDialog';
import { Sheet } from '../../components/overlays/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { formatCount, formatDuration, formatFileSize } from '../../core/common/formatting';
import { countDroppedCells } from '../../core/editing/channels';
import {
  CHANNEL_COUNTS,
  type ChannelCount,
  MAX_MODULE_NAME_LENGTH,
  type Module,
} from '../../core/mod-format/Module';
import { getSerializedSize } from '../../core/mod-format/serializeModule';
import { getSongTiming } from '../../core/playback/songTiming';
import { useActions, useAppStore } from '../../hooks/useAppStore';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useModuleDisplayName } from '../module/useModuleDisplayName';
import { TempoControls } from './TempoControls';

const CHANNEL_SEGMENTS = CHANNEL_COUNTS.map((value) => ({ value, label: `${value} channels` }));

function describeModule(module: Module): string {
  return [
    formatCount(module.patterns.length, 'pattern'),
    formatDuration(getSongTiming(module).durationSeconds),
    formatFileSize(getSerializedSize(module)),
  ].join(' · ');
}

function describeDroppedChannels(module: Module, channelCount: ChannelCount): string {
  const cells = formatCount(countDroppedCells(module, channelCount), 'cell');
  return `Channels ${channelCount + 1}–${module.channelCount} hold ${cells} with notes or effects, which will be deleted.`;
}

export function ModulePropertiesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const module = useAppStore('document', (document) => document.module);
  const displayName = useModuleDisplayName();
  const { renameModule, setChannelCount } = useActions('editor');
  const [isRenaming, setIsRenaming] = useState(false);
  const [unconfirmedCount, setUnconfirmedCount] = useState<ChannelCount | null>(null);

  function requestChannelCount(channelCount: ChannelCount): void {
    if (countDroppedCells(module, channelCount) > 0) setUnconfirmedCount(channelCount);
    else setChannelCount(channelCount);
  }

  return (
    <>
      <Sheet title="Module properties" subtitle={describeModule(module)} onClose={onClose}>
        <Section title="Name">
          <Card style={styles.nameCard}>
            <ListRow
              aria-label="Rename"
              aria-valuetext={displayName}
              title={displayName}
              trailing={<Icon name="pencil" size={16} color="textMuted" />}
              onPress={() => setIsRenaming(true)}
              style={styles.nameRow}
            />
          </Card>
        </Section>
        <Section title="Tempo">
          <TempoControls />
        </Section>
        <Section title="Channels">
          <SegmentedControl
            segments={CHANNEL_SEGMENTS}
            value={module.channelCount}
            onChange={requestChannelCount}
          />
          <AppText variant="caption" color="textMuted">
            ProTracker on an Amiga plays 4 channels only.
          </AppText>
        </Section>
      </Sheet>
      {isRenaming && (
        <PromptDialog
          icon="pencil"
          title="Rename module"
          fieldLabel="Name"
          initialText={module.name}
          maxLength={MAX_MODULE_NAME_LENGTH}
          submitLabel="Rename"
          validateText={(text) => (text === '' ? 'Enter a name' : undefined)}
          onSubmit={renameModule}
          onClose={() => setIsRenaming(false)}
        />
      )}
      {unconfirmedCount !== null && (
        <ConfirmDialog
          icon="cut-outline"
          title={`Reduce to ${unconfirmedCount} channels?`}
          message={describeDroppedChannels(module, unconfirmedCount)}
          confirmLabel="Reduce"
          isDestructive
          onConfirm={() => setChannelCount(unconfirmedCount)}
          onClose={() => setUnconfirmedCount(null)}
        />
      )}
    </>
  );
}

function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="textMuted">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  nameCard: { borderRadius: RADIUS.tool },
  nameRow: { minHeight: 48 },
});
