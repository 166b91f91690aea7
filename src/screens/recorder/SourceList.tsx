import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DisclosureRow } from '../../components/DisclosureRow';
import { RowGroup } from '../../components/RowGroup';
import { StateMessage } from '../../components/StateMessage';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import type { ExternalSource } from '../../store/recorder/RecorderState';
import { SPACING } from '../../theme/tokens';
import { getSourceRowProps } from './sourceRowProps';

const TEXT_BY_PLATFORM = {
  ios: {
    empty:
      'Install an Audio Unit or Inter-App Audio instrument, or turn on Link audio in Settings. From any other app, copy the sound and paste it here.',
    footnote:
      'Only Audio Unit, Inter-App Audio and Link audio apps can be recorded. From any other app, copy the sound and paste it here.',
  },
  android: {
    empty:
      'Recording other apps needs Android 10 or later. You can still turn on Link audio in Settings, or copy a sound and paste it here.',
    footnote:
      'For Device audio, Android asks to share your screen. Rowtone takes only the sound, never the picture.',
  },
};

export function SourceList({ onPaste }: { onPaste: () => void }): ReactNode {
  const text = TEXT_BY_PLATFORM[useServices().system.platform];
  const appSources = useAppStore('recorder', (state) => state.appSources);
  const linkChannels = useAppStore('link', (state) => state.audioChannels);
  const { selectSource } = useActions('recorder');

  if (appSources === 'loading') {
    return (
      <StateMessage
        icon="apps-outline"
        title="Looking for apps"
        message="This takes a moment."
        isLoading
      />
    );
  }

  const linkSources = linkChannels.map((channel) => ({ ...channel, kind: 'link' as const }));
  const sources: ExternalSource[] = [
    ...linkSources,
    ...(appSources === 'failed' ? [] : appSources),
  ];
  const pasteButton = (
    <Button
      icon="clipboard-outline"
      label="Paste from audio clipboard"
      onPress={onPaste}
      style={styles.pasteButton}
    />
  );
  if (appSources === 'failed' && sources.length === 0) {
    return (
      <StateMessage
        icon="alert-circle-outline"
        iconColor="warning"
        title="Apps could not be listed"
        message="The system did not answer."
      >
        <Button variant="primary" label="Try again" onPress={() => selectSource(null)} />
        {pasteButton}
      </StateMessage>
    );
  }
  if (sources.length === 0) {
    return (
      <StateMessage icon="apps-outline" title="No apps to record" message={text.empty}>
        {pasteButton}
      </StateMessage>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <RowGroup title="Choose a source">
        {sources.map((source) => (
          <DisclosureRow
            key={`${source.kind}:${source.id}`}
            {...getSourceRowProps(source)}
            onPress={() => selectSource(source)}
          />
        ))}
      </RowGroup>
      <AppText color="textMuted" isCentered style={styles.footnote}>
        {text.footnote}
      </AppText>
      {pasteButton}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  footnote: { paddingHorizontal: SPACING.lg },
  pasteButton: { alignSelf: 'center' },
});
