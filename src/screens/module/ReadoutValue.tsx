import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ColorName } from '../../theme/palettes';

type Props = { label: string; value: string; color?: ColorName };

export function ReadoutValue({ label, value, color }: Props): ReactNode {
  return (
    <View>
      <AppText variant="overline" color="textMuted" isCentered isCompact>
        {label}
      </AppText>
      <AppText variant="monoValue" color={color} isCentered isCompact>
        {value}
      </AppText>
    </View>
  );
}
