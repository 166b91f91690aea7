import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/createStyleHook';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { HorizontalStack } from '../HorizontalStack';
import { IconButton } from '../IconButton';
import { Overlay } from './Overlay';

const MAX_WIDTH = 560;
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };
const LIST_SNAP_POINTS = ['100%'];

export type SheetProps = {
  title: string;
  subtitle?: string;
  /** Artwork beside the title. */
  leading?: ReactNode;
  /** The sheet is open while it is mounted, so this must unmount it. */
  onClose: () => void;
  /**
   * `padded` and `rows` fit the content and scroll it; `rows` has no side padding. `list` has a
   * fixed height, for a child that scrolls by itself.
   */
  contentLayout?: 'padded' | 'rows' | 'list';
  children: ReactNode;
};

export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  contentLayout = 'padded',
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isList = contentLayout === 'list';
  const paddingBottom = insets.bottom + SPACING.lg;

  useEffect(() => Keyboard.dismiss(), []);

  const header = (
    <HorizontalStack gap={SPACING.md} style={styles.header}>
      {leading}
      <View style={styles.fill}>
        <AppText role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label="Close" iconColor="textMuted" onPress={onClose} />
    </HorizontalStack>
  );

  return (
    <Overlay onDismiss={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose
        // Content panning would take horizontal drags away from sliders on Android.
        enableContentPanningGesture={false}
        enableDynamicSizing={!isList}
        snapPoints={isList ? LIST_SNAP_POINTS : undefined}
        topInset={insets.top + SPACING.sm}
        onClose={onClose}
        backdropComponent={SheetBackdrop}
        // The sheet paints its own background: on Android, a tap passes through a view without one.
        backgroundComponent={null}
        handleIndicatorStyle={styles.handle}
        style={[styles.background, { marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }]}
      >
        {isList ? (
          <View style={[styles.fill, { paddingBottom }]}>
            {header}
            {children}
          </View>
        ) : (
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom }}>
            {header}
            <View style={contentLayout === 'padded' && styles.padded}>{children}</View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

const useStyles = createStyleHook((palette) => ({
  background: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: { width: 36, backgroundColor: palette.placeholder },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  fill: { flex: 1 },
  padded: { paddingHorizontal: SPACING.lg, gap: SPACING.md },
}));
