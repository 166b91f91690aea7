import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { type ColorName, getTint } from '../theme/palettes';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { HorizontalStack } from './HorizontalStack';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export type ListRowProps = Omit<TouchableProps, 'children'> & {
  title: string;
  titleColor?: ColorName;
  /** A badge directly after the title. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Shown in a tile. Use `leading` for anything else. */
  icon?: IconName;
  leading?: ReactNode;
  /** Part of the row's touch target. */
  trailing?: ReactNode;
  /** Separate controls at the end of the row, which a screen reader reaches on their own. */
  controls?: ReactNode;
  isSelected?: boolean;
};

export function ListRow({
  title,
  titleColor,
  titleAccessory,
  subtitle,
  subtitleColor = 'textMuted',
  icon,
  leading,
  trailing,
  controls,
  isSelected,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const bodyStyle = [styles.body, Boolean(controls) && styles.bodyBeforeControls];
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} color={titleColor} />}
      <View style={styles.texts}>
        <HorizontalStack>
          <AppText
            variant="row"
            color={isSelected ? 'accent' : titleColor}
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </AppText>
          {titleAccessory}
        </HorizontalStack>
        {subtitle !== undefined && (
          <AppText variant="caption" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected, style]}>
      {touchableProps.onPress ? (
        <Touchable
          aria-label={title}
          accessibilityHint={subtitle}
          aria-selected={isSelected}
          style={bodyStyle}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {Boolean(controls) && (
        <HorizontalStack gap={SPACING.xs} style={styles.controls}>
          {controls}
        </HorizontalStack>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: { flexDirection: 'row', minHeight: 64 },
  selected: { backgroundColor: getTint(palette.accent) },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  bodyBeforeControls: { paddingRight: SPACING.sm },
  texts: { flex: 1, gap: 1 },
  title: { flexShrink: 1 },
  controls: { paddingRight: SPACING.sm },
}));
