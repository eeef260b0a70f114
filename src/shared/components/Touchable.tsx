import { createContext, type ReactElement, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { target } from '@shared/design';

/** True on a screen that is used while riding, whose controls are all larger. */
export const IsRiding = createContext(false);

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** For screen readers. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and visibly pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  ...rest
}: TouchableProps): ReactElement {
  const size = useContext(IsRiding) ? styles.riding : styles.target;
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [size, disabled && styles.disabled, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: target.normal, minWidth: target.normal },
  riding: { minHeight: target.riding, minWidth: target.riding },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
