import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '../../../components/AppText';
import { HorizontalStack } from '../../../components/HorizontalStack';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createRange } from '../../../core/common/numbers';
import { useActions, useAppStore } from '../../../hooks/useAppStore';
import { SPACING } from '../../../theme/tokens';
import type { GridMetrics } from './gridMetrics';

const ACCESSIBILITY_ACTIONS = [{ name: 'solo', label: 'Solo' }];

type Props = { metrics: GridMetrics; scrollX: SharedValue<number> };

/** The labels and touch targets above the scopes. A tap mutes and a long press solos. */
export function ChannelHeaders({ metrics, scrollX }: Props): ReactNode {
  const scrollOffset = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  const { gutterWidth, headerHeight, channelCount, channelWidth } = metrics;
  return (
    <View style={[styles.viewport, { left: gutterWidth, height: headerHeight }]}>
      <Animated.View style={[styles.headers, { width: channelCount * channelWidth }, scrollOffset]}>
        {createRange(channelCount).map((channelIndex) => (
          <ChannelHeader key={channelIndex} channelIndex={channelIndex} />
        ))}
      </Animated.View>
    </View>
  );
}

function ChannelHeader({ channelIndex }: { channelIndex: number }): ReactNode {
  const isMuted = useAppStore('playback', (playback) => playback.mutedChannels[channelIndex]);
  const hasCursor = useAppStore('editor', (editor) => editor.cursor.channelIndex === channelIndex);
  const { toggleMute, toggleSolo } = useActions('playback');
  return (
    <Touchable
      role="switch"
      aria-label={`Mute channel ${channelIndex + 1}`}
      aria-checked={isMuted}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => toggleSolo(channelIndex)}
      onPress={() => toggleMute(channelIndex)}
      onLongPress={() => toggleSolo(channelIndex)}
      style={styles.header}
    >
      <HorizontalStack gap={SPACING.xs}>
        <AppText variant="label" color={hasCursor ? 'text' : 'textMuted'} isCompact>
          CH {channelIndex + 1}
        </AppText>
        {isMuted && <Icon name="volume-mute" size={13} color="warning" />}
      </HorizontalStack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', top: 0, right: 0, overflow: 'hidden' },
  headers: { flex: 1, flexDirection: 'row' },
  header: { flex: 1, alignItems: 'center', paddingTop: 6 },
});
