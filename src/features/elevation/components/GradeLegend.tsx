import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Wrap } from '@shared/components';
import { radius, space, usePalette } from '@shared/design';

import { GRADE_BANDS, gradeText } from '../services/climbText.utils';

function rangeText(band: number): string {
  const { fromPct } = GRADE_BANDS[band];
  const next = GRADE_BANDS[band + 1];
  if (!next) return `≥\u00a0${gradeText(fromPct)}`;
  return band === 0 ? `<\u00a0${gradeText(next.fromPct)}` : `${fromPct}–${gradeText(next.fromPct - 1)}`;
}

export function GradeLegend(): ReactElement {
  const palette = usePalette();
  return (
    <Wrap aria-hidden style={styles.legend}>
      {GRADE_BANDS.map(({ color }, band) => (
        <View key={color} style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: palette[color] }]} />
          <Text variant="caption" color="textMuted" maxScale={1.3}>
            {rangeText(band)}
          </Text>
        </View>
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center' },
  band: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
