import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { Touchable } from '../../components/Touchable';
import { formatCount } from '../../core/common/formatting';
import { useAppStore } from '../../hooks/useAppStore';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { LinkSettings } from '../settings/LinkSettings';
import { ReadoutValue } from './ReadoutValue';

/** Shows the peer count, and opens the Link settings. */
export function LinkIndicator({ isCompact }: { isCompact: boolean }): ReactNode {
  const isOn = useAppStore('link', (state) => state.status === 'on');
  const peerCount = useAppStore('link', (state) => state.peerCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const controlProps = {
    'aria-label': isOn ? `Link, ${formatCount(peerCount, 'peer')}` : 'Link, off',
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      {isCompact ? (
        <Touchable {...controlProps} style={styles.readout}>
          <ReadoutValue
            label="Link"
            value={isOn ? String(peerCount) : 'Off'}
            color={isOn ? 'accent' : 'textMuted'}
          />
        </Touchable>
      ) : (
        <Button
          {...controlProps}
          icon={isOn ? 'link-outline' : 'unlink-outline'}
          label={isOn ? `Link ${peerCount}` : 'Link'}
          variant={isOn ? 'tinted' : 'secondary'}
          style={styles.pill}
        />
      )}
      {isSheetOpen && (
        <Sheet
          title="Link"
          subtitle="With peers, Play waits for the next bar"
          contentLayout="rows"
          onClose={() => setIsSheetOpen(false)}
        >
          <LinkSettings />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  readout: { minWidth: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  // As wide off as on, so that the transport does not move.
  pill: { minWidth: 96 },
});
