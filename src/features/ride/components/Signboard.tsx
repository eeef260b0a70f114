import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@shared/components';
import { type PaletteColor, radius, shadow, space, usePalette } from '@shared/design';
import type { Quantity } from '@shared/i18n';

import { useIsCompact } from '../hooks/useIsCompact';

interface SignboardProps {
  ground: PaletteColor;
  ink?: PaletteColor;
  symbol: (size: number) => ReactNode;
  /** A distance, or a state in a word or two. */
  headline: Quantity | string;
  detail: string;
  /** What a screen reader says in place of arrow, headline and detail. */
  label: string;
  /** A strip along the lower edge. */
  children?: ReactNode;
}

/** The card at the top of the riding screen. Every state keeps its layout, so the eye knows where to look. */
export function Signboard({
  ground,
  ink = 'white',
  symbol,
  headline,
  detail,
  label,
  children,
}: SignboardProps): ReactElement {
  const isCompact = useIsCompact();
  const isDistance = typeof headline !== 'string';
  const words = { variant: isCompact ? 'title' : 'street', color: ink, maxScale: 1.15 } as const;
  return (
    <View testID="cue" style={[styles.card, { backgroundColor: usePalette()[ground] }]}>
      <View accessible role="group" aria-label={label} style={isCompact ? styles.tight : styles.roomy}>
        <View style={styles.row}>
          {symbol(isCompact ? 64 : 80)}
          {isDistance ? (
            <Text variant="cue" color={ink} numberOfLines={1} style={[styles.texts, styles.digits]}>
              {headline.value}
              <Text variant="street" color={ink}>{`\u00a0${headline.unit}`}</Text>
            </Text>
          ) : (
            <View style={styles.texts}>
              <Text {...words}>{headline}</Text>
              <Text {...words} variant="heading">
                {detail}
              </Text>
            </View>
          )}
        </View>
        {/* A street's name needs the card's whole width. */}
        {isDistance ? (
          <Text {...words} numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, overflow: 'hidden', ...shadow.floating },
  roomy: { paddingHorizontal: space.lg, paddingVertical: space.md },
  tight: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  texts: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
