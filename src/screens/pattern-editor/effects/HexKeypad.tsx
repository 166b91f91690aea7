import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TileGrid } from '../../../components/TileGrid';
import { formatHex } from '../../../core/common/formatting';
import { createRange } from '../../../core/common/numbers';
import { useActions } from '../../../hooks/useAppStore';
import { PadKey } from '../dock/PadKey';

export function HexKeypad(): ReactNode {
  const { enterDigit } = useActions('editor');
  return (
    <TileGrid columnCount={8} style={StyleSheet.absoluteFill}>
      {createRange(16).map((digit) => (
        <PadKey
          key={digit}
          symbol={formatHex(digit, 1)}
          color="text"
          onPress={() => enterDigit(digit, 'right')}
        />
      ))}
    </TileGrid>
  );
}
