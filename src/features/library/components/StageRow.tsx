import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { distanceBetween } from '@core/geometry';
import type { Route } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Icon, Text, Touchable } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { routeFiguresText } from '../services/figures.utils';

interface StageRowProps {
  route: Route;
  index: number;
  isChosen: boolean;
  onPress: (index: number) => void;
}

export const StageRow = memo(function StageRow({
  route,
  index,
  isChosen,
  onPress,
}: StageRowProps): ReactElement {
  const styles = useStyles();
  const measures = useMeasures();
  const { points, gaps, hasElevation } = route;
  const stage = route.stages[index];
  const name = stage.name || t('library.stages.unnamed', { number: index + 1 });
  const figures = routeFiguresText({ ...stage, hasElevation }, measures);
  const gapM = gaps.includes(stage.startIdx)
    ? distanceBetween(points[stage.startIdx - 1], points[stage.startIdx])
    : 0;
  const gap = gapM > 0 ? t('library.stages.gapBefore', { distance: measures.distance(gapM) }) : '';
  return (
    <Touchable
      label={[name, figures, gap].filter(Boolean).join(', ')}
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onPress(index)}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <View style={[styles.number, isChosen && styles.chosenNumber]}>
        <Text variant="label" color={isChosen ? 'onPrimary' : 'text'} maxScale={1.3}>
          {index + 1}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="strong">{name}</Text>
        <Text variant="label" color="textMuted">
          {figures}
        </Text>
        {gap ? (
          <View style={styles.gap}>
            <Icon name="alert-outline" size={16} color="textMuted" />
            <Text variant="caption" color="textMuted" style={styles.texts}>
              {gap}
            </Text>
          </View>
        ) : null}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  chosen: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
  number: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.fill,
  },
  chosenNumber: { backgroundColor: palette.primary },
  texts: { flex: 1 },
  gap: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
}));
