import type { ReactElement } from 'react';
import { View } from 'react-native';

import { space, themedStyles, useHasLargeText } from '@shared/design';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Figure {
  label: string;
  value: string;
  icon?: IconName;
}

interface FigureRowProps {
  figures: Figure[];
}

/** Figures in divided columns, which wrap when the text is large. */
export function FigureRow({ figures }: FigureRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, icon }) => (
        <View key={label} style={styles.figure} accessible role="group" aria-label={`${label}: ${value}`}>
          {icon && !hasLargeText ? <Icon name={icon} size={20} color="primary" /> : null}
          <Text variant="heading" maxScale={1.5}>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" maxScale={1.5}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, overflow: 'hidden' },
  figure: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    // The first divider of each line falls outside the row.
    marginLeft: -1,
    borderLeftWidth: 1,
    borderColor: palette.border,
  },
}));
