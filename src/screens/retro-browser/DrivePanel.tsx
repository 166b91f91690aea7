import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useActions } from '../../hooks/useAppStore';
import { getBaseName } from '../../services/retro/remotePaths';
import { DRIVES, type MountedImages } from '../../services/retro/RetroLink';
import { createStyleHook } from '../../theme/createStyleHook';
import { DriveBadge } from './DriveBadge';

type Props = { mountedImages: MountedImages; isHorizontal?: boolean };

/** Both drives with their Eject buttons, and Reset. */
export function DrivePanel({ mountedImages, isHorizontal }: Props): ReactNode {
  const styles = useStyles();
  const { ejectImage, resetMachine } = useActions('retro');
  const rowStyle = isHorizontal ? styles.column : undefined;

  return (
    <View style={isHorizontal && styles.columns}>
      {DRIVES.map((drive) => {
        const imagePath = mountedImages[drive];
        const ejectButton = (
          <IconButton
            icon="close-circle-outline"
            label={`Eject drive ${drive}`}
            variant="plain"
            iconColor="textMuted"
            onPress={() => ejectImage(drive)}
          />
        );
        return (
          <Fragment key={drive}>
            <ListRow
              leading={<DriveBadge drive={drive} hasDisk={imagePath !== null} size="large" />}
              title={`Drive ${drive}`}
              subtitle={imagePath === null ? 'Empty' : getBaseName(imagePath)}
              controls={imagePath !== null && ejectButton}
              style={rowStyle}
            />
            <View style={styles.divider} />
          </Fragment>
        );
      })}
      <ListRow
        icon="power"
        title="Reset"
        subtitle="Stops what plays or runs"
        style={rowStyle}
        onPress={resetMachine}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: palette.border },
}));
