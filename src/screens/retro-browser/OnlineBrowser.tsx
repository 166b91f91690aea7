import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useActions, useAppStore, useServices } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { getParentPath, ROOT_PATH } from '../../services/retro/remotePaths';
import { RETRO_MESSAGES } from '../../store/retro/retroMessages';
import { SPACING } from '../../theme/tokens';
import { DirectoryBar } from './DirectoryBar';
import { DirectoryTree } from './DirectoryTree';
import { DrivePanel } from './DrivePanel';
import { FileList } from './FileList';

export function OnlineBrowser({ onUpload }: { onUpload: () => void }): ReactNode {
  const { isWide, isPhoneSized } = useLayout();
  const mountedImages = useAppStore('retro', (state) => state.mountedImages);
  useParentDirectoryOnBack();

  // A phone shows the drives in a sheet instead.
  const driveCard = mountedImages && !isPhoneSized && (
    <ScrollingCard>
      <DrivePanel mountedImages={mountedImages} isHorizontal={!isWide} />
    </ScrollingCard>
  );

  return (
    <View style={styles.panes}>
      {isWide && (
        <View style={styles.sidePane}>
          <DirectoryTree />
          {driveCard}
        </View>
      )}
      <View style={styles.mainPane}>
        {!mountedImages && <RemoteControlNotice />}
        <Card style={styles.fileCard}>
          <DirectoryBar />
          <Divider />
          <FileList onUpload={onUpload} />
        </Card>
        {!isWide && driveCard}
      </View>
    </View>
  );
}

/** Makes Android's back button leave a directory before it leaves the tab. */
function useParentDirectoryOnBack(): void {
  const { system } = useServices();
  const { openDirectory } = useActions('retro');
  const currentPath = useAppStore('retro', (state) => state.currentPath);
  useFocusEffect(
    useCallback(() => {
      if (currentPath === ROOT_PATH) return;
      return system.interceptBackButton(() => openDirectory(getParentPath(currentPath)));
    }, [currentPath, openDirectory, system]),
  );
}

function RemoteControlNotice(): ReactNode {
  const { connectDevice } = useActions('retro');
  const { isNarrow } = useLayout();
  return (
    <ScrollingCard>
      <ListRow
        leading={!isNarrow && <IconTile icon="warning-outline" color="warning" />}
        title="Remote control is switched off"
        titleColor="warning"
        subtitle={RETRO_MESSAGES['remote-control-off']}
        controls={<Button label="Retry" shape="tool" onPress={connectDevice} />}
      />
    </ScrollingCard>
  );
}

/** Scrolls when large text or long names would leave no height for the list beside it. */
function ScrollingCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={styles.scrollingCard}>
      <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
        {children}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.md },
  sidePane: { width: 270, gap: SPACING.md },
  mainPane: { flex: 1, gap: SPACING.md },
  fileCard: { flex: 1 },
  scrollingCard: { maxHeight: '45%' },
  scrollView: { flexGrow: 0 },
});
