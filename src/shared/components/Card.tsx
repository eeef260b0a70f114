import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, shadow, space, themedStyles } from '@shared/design';

import { Text } from './Text';

interface CardProps extends ViewProps {
  title?: string;
  /** Stands over a map. */
  isFloating?: boolean;
}

export function Card({ title, isFloating = false, style, children, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, isFloating ? styles.floating : shadow.card, style]} {...rest}>
      {title ? (
        <Text variant="strong" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.lg, backgroundColor: palette.surface },
  floating: { borderWidth: 1, borderColor: palette.edge, ...shadow.floating },
}));
