import type { ReactElement } from 'react';

import { radius, space, target, themedStyles } from '@shared/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** 'checkbox' where several can be chosen. */
  role?: 'radio' | 'checkbox';
  /** While riding: larger, and blue for its contrast. */
  isLarge?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
  isLarge = false,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const selected = isLarge
    ? ({ style: styles.riding, ink: 'onAccent' } as const)
    : ({ style: styles.selected, ink: 'onPrimary' } as const);
  const ink = isSelected ? selected.ink : 'text';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && selected.style, isLarge && styles.large]}
    >
      {icon ? <Icon name={icon} size={20} color={ink} /> : null}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.xl + space.xs,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primary },
  riding: { borderColor: palette.accent, backgroundColor: palette.accent },
  large: { minHeight: target.riding, minWidth: target.riding },
  label: { flexShrink: 1 },
}));
