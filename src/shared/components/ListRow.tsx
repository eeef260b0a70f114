import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PaletteColor, space, target } from '@shared/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: PaletteColor;
  /** In place of an icon. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Makes the row a switch. */
  isChecked?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  iconColor = 'textMuted',
  leading,
  trailing,
  onPress,
  isDisabled,
  isChecked,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <Icon name={icon} color={iconColor} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {description ? (
          <Text variant="label" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={description ? `${title}, ${description}` : title}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.riding,
    paddingVertical: space.xs,
  },
  texts: { flex: 1 },
});
