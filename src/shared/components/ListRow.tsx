import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';

import { type PaletteColor, space, target, themedStyles, useHasLargeText } from '@shared/design';

import { Icon, type IconName } from './Icon';
import { IsInRowGroup } from './RowGroup';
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
  const styles = useStyles();
  const isGrouped = useContext(IsInRowGroup);
  const style = [styles.row, isGrouped && styles.grouped];
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon && !hasLargeText ? <Icon name={icon} color={iconColor} /> : leading}
      <View style={styles.texts}>
        <Text variant={isGrouped ? 'body' : 'strong'}>{title}</Text>
        {description ? (
          <Text variant="note" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={description ? `${title}, ${description}` : title}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      onPress={onPress}
      disabled={isDisabled}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: target.riding,
    paddingVertical: space.xs,
  },
  grouped: { paddingVertical: space.sm, borderTopWidth: 1, borderColor: palette.border },
  texts: { flex: 1 },
}));
