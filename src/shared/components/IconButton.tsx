import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { type PaletteColor, radius, shadow, target, themedStyles } from '@shared/design';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** 'floating' stands over a map. */
  variant?: 'plain' | 'filled' | 'floating';
  color?: PaletteColor;
  isLarge?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  isLarge = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[variant], isLarge && styles.large, style]}
    >
      <Icon name={icon} size={isLarge ? 28 : 24} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  large: { minWidth: target.riding, minHeight: target.riding },
  plain: {},
  filled: { backgroundColor: palette.fill },
  floating: {
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.surface,
    ...shadow.floating,
  },
}));
