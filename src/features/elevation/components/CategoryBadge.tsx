import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Climb } from '@core/model';
import { Text } from '@shared/components';
import { radius, usePalette } from '@shared/design';
import { t } from '@shared/i18n';

import { gradeColor } from '../services/climbText.utils';

interface CategoryBadgeProps {
  climb: Climb;
  /** Only the category's own sign. */
  isBrief?: boolean;
  /** For a chart. */
  isSmall?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const SMALL_BADGE = { width: 28, height: 20 };

/** The gradient colours only the rim, because not all of its colours can carry text. */
export function CategoryBadge({
  climb,
  isSmall = false,
  isBrief = isSmall,
  style,
}: CategoryBadgeProps): ReactElement {
  const palette = usePalette();
  const { category, avgGradePct } = climb;
  const colors = { borderColor: palette[gradeColor(avgGradePct)], backgroundColor: palette.surface };
  return (
    <View
      aria-hidden
      style={[styles.badge, isSmall ? SMALL_BADGE : styles.large, !isBrief && styles.wide, colors, style]}
    >
      <Text variant={isSmall ? 'caption' : 'strong'} maxScale={isSmall ? 1 : 1.2} style={styles.sign}>
        {isBrief || category === 'HC' ? category : t('elevation.categoryShort', { category })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: radius.sm },
  large: { minWidth: 40, minHeight: 32, paddingHorizontal: 4, borderWidth: 3 },
  wide: { minWidth: 60 },
  sign: { fontWeight: '700' },
});
