import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WindStretch } from '@core/weather';
import { useMeasures } from '@features/preferences';
import { Text, Wrap } from '@shared/components';
import { radius, space, usePalette } from '@shared/design';
import { t } from '@shared/i18n';

import { WIND_COLORS } from '../utils/windLines.utils';

interface WindLegendProps {
  winds: readonly WindStretch[];
}

/** Explains the shading on the line, and gives it in figures. */
export function WindLegend({ winds }: WindLegendProps): ReactElement {
  const palette = usePalette();
  const { distance } = useMeasures();
  const totalM = (wanted: WindStretch['wind']): number =>
    winds.reduce((sum, { wind, fromM, toM }) => (wind === wanted ? sum + toM - fromM : sum), 0);
  return (
    <Wrap style={styles.legend}>
      {(['head', 'tail'] as const)
        .filter((wind) => totalM(wind) > 0)
        .map((wind) => (
          <View key={wind} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: palette[WIND_COLORS[wind]] }]} />
            <Text variant="note" maxScale={1.5} style={styles.text}>
              {`${t(`weather.wind.${wind}`)} ${distance(totalM(wind))}`}
            </Text>
          </View>
        ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.lg },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  swatch: { width: space.lg, height: 6, borderRadius: radius.pill },
  text: { flexShrink: 1 },
});
