import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';

type Props = { query: string; onChange: (query: string) => void; style?: StyleProp<ViewStyle> };

export function SearchField({ query, onChange, style }: Props): ReactNode {
  const clearButton = query !== '' && (
    <IconButton
      icon="close-circle"
      label="Clear search"
      variant="plain"
      iconColor="textMuted"
      onPress={() => onChange('')}
    />
  );
  return (
    <TextField
      label="Search modules"
      placeholder="Search modules"
      shape="pill"
      icon="search"
      autoCapitalize="none"
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      trailing={clearButton}
      style={style}
    />
  );
}
