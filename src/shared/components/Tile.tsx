import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { radius, shadow, space, themedStyles, useTextScale } from '@shared/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The screen's width that three tiles need at the normal text size. */
const ROW_WIDTH = 320;

interface TileProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Stands on the page, not on a card. */
  isRaised?: boolean;
}

/** One of three equal actions in a `Wrap`. With large text each takes a line. */
export function Tile({ label, icon, onPress, isRaised = false }: TileProps): ReactElement {
  const styles = useStyles();
  const isWide = useWindowDimensions().width < ROW_WIDTH * useTextScale();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.tile, isWide && styles.wide, isRaised && styles.raised]}
    >
      <Icon name={icon} color="primary" />
      <Text
        variant="label"
        color={isRaised ? 'text' : 'primary'}
        maxScale={1.6}
        style={isWide ? styles.beside : styles.below}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.primaryTint,
  },
  wide: { flexBasis: '100%', flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  raised: { borderRadius: radius.lg, backgroundColor: palette.surface, ...shadow.card },
  below: { textAlign: 'center' },
  beside: { flex: 1 },
}));
