import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/palettes';
import { AppText } from './AppText';
import { HorizontalStack } from './HorizontalStack';
import { IconButton } from './IconButton';

type Props = {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Controls at the end of the row. */
  children?: ReactNode;
};

export function BackHeader({
  title,
  subtitle,
  subtitleColor = 'textMuted',
  children,
}: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <HorizontalStack gap={0}>
      <IconButton icon="chevron-back" label="Back" variant="plain" onPress={navigation.goBack} />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="header"
          isCompact
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor} isCompact>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </HorizontalStack>
  );
}

const styles = StyleSheet.create({ titles: { flex: 1 } });
