import { type ReactNode, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createStyleHook } from '../theme/createStyleHook';
import { useIsDarkTheme, usePalette } from '../theme/ThemeProvider';
import { RADIUS, SPACING } from '../theme/tokens';
import { TEXT_STYLES } from '../theme/typography';
import { AppText } from './AppText';
import { HorizontalStack } from './HorizontalStack';
import { Icon, type IconName } from './Icon';

type Props = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  /** A pill has no visible label; its placeholder and icon name it. */
  shape?: 'tool' | 'pill';
  icon?: IconName;
  /** A control inside the field, such as a clear button. */
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  shape = 'tool',
  icon,
  trailing,
  hint,
  error,
  style,
  ...inputProps
}: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isDarkTheme = useIsDarkTheme();
  const [isFocused, setIsFocused] = useState(false);
  const footnote = error ?? hint;

  return (
    <View style={[styles.field, style]}>
      {shape === 'tool' && (
        <AppText variant="overline" color="textMuted">
          {label}
        </AppText>
      )}
      <HorizontalStack
        style={[
          styles.box,
          { borderRadius: RADIUS[shape] },
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          disableFullscreenUI
          keyboardAppearance={isDarkTheme ? 'dark' : 'light'}
          placeholderTextColor={palette.textMuted}
          cursorColor={palette.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
          {...inputProps}
        />
        {trailing}
      </HorizontalStack>
      {footnote !== undefined && (
        <AppText variant="caption" color={error ? 'danger' : 'textMuted'} aria-live="polite">
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  field: { gap: 6 },
  box: {
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    color: palette.text,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.row.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
