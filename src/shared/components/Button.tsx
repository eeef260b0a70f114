import { type ReactElement, useContext } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type PaletteColor, radius, space, target, usePalette } from '@shared/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { IsRiding, Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'riding' | 'danger' | 'tonal' | 'neutral' | 'text';

const VARIANTS: Record<ButtonVariant, { ground?: PaletteColor; ink: PaletteColor }> = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  riding: { ground: 'accent', ink: 'onAccent' },
  danger: { ground: 'danger', ink: 'onDanger' },
  tonal: { ground: 'primaryTint', ink: 'primary' },
  neutral: { ground: 'fill', ink: 'text' },
  text: { ink: 'accent' },
};

const DISABLED = { ground: 'border', ink: 'textMuted' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For main actions and while riding. */
  isLarge?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Paper's button cuts its label to one line; this one wraps, for German and large text. */
export function Button({
  label,
  onPress,
  variant,
  icon,
  isLarge = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const isRiding = useContext(IsRiding);
  const usual = VARIANTS[variant ?? (isRiding ? 'riding' : 'primary')];
  const { ground, ink } = isDisabled && usual.ground ? DISABLED : usual;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isLarge && styles.large,
        ground && { backgroundColor: palette[ground], opacity: 1 },
        style,
      ]}
    >
      {isBusy ? <ActivityIndicator color={palette[ink]} aria-hidden /> : null}
      {icon && !isBusy ? <Icon name={icon} size={isLarge ? 24 : 20} color={ink} /> : null}
      <Text variant={isLarge ? 'heading' : 'strong'} color={ink} maxScale={1.6} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  large: { minHeight: target.riding },
  label: { flexShrink: 1, textAlign: 'center' },
});
