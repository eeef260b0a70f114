import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@shared/components';
import { space, themedStyles } from '@shared/design';

interface SignStripProps {
  lead?: string;
  symbol: ReactNode;
  text: string;
  label?: string;
}

/** The second line of a signboard. */
export function SignStrip({ lead, symbol, text, label = text }: SignStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={label} style={styles.strip}>
      {lead ? (
        <Text variant="heading" color="white" maxScale={1.15}>
          {lead}
        </Text>
      ) : null}
      {symbol}
      <Text variant="heading" color="white" maxScale={1.15} numberOfLines={1} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs + 2,
    backgroundColor: palette.scrim,
  },
  text: { flex: 1 },
}));
