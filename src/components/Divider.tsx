import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '../theme/ThemeProvider';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: usePalette().border }} />;
}
