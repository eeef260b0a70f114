import type { ReactElement } from 'react';

import { Icon, type IconName, Text, Touchable } from '@shared/components';
import { radius, space, target, themedStyles, useTextScale } from '@shared/design';

interface MenuTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Two to a row, and large enough for a gloved thumb. */
export function MenuTile({ icon, label, onPress }: MenuTileProps): ReactElement {
  const styles = useStyles();
  const isWide = useTextScale() > 1.15;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.tile, isWide && styles.wide]}>
      <Icon name={icon} size={28} color="accent" />
      <Text variant="strong" maxScale={1.5} style={isWide ? styles.beside : styles.below}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: target.riding + space.lg,
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: palette.fill,
  },
  wide: { flexBasis: '100%', flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg },
  below: { textAlign: 'center' },
  beside: { flex: 1 },
}));
