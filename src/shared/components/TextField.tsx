import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  radius,
  shadow,
  space,
  target,
  themedStyles,
  typeStyle,
  useHasLargeText,
  usePalette,
} from '@shared/design';

import { Icon, type IconName } from './Icon';
import { IsRiding } from './Touchable';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** For screen readers, and the placeholder unless one is given. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Stands over a map. */
  isFloating?: boolean;
}

export function TextField({
  label,
  icon,
  trailing,
  isFloating = false,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const hasLargeText = useHasLargeText();
  const minHeight = useContext(IsRiding) ? target.riding : target.normal;
  return (
    <View style={[styles.field, isFloating && shadow.floating, isFocused && styles.focused]}>
      {icon && !hasLargeText ? <Icon name={icon} color="textMuted" /> : null}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.textMuted}
        maxFontSizeMultiplier={2}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { minHeight }]}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  focused: { borderColor: palette.primary },
  input: {
    flex: 1,
    minWidth: 0,
    fontSize: typeStyle('body').fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
