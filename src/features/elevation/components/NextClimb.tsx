import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { climbAhead } from '@core/elevation';
import type { Route } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Text } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { CategoryBadge } from './CategoryBadge';
import { ClimbProgress } from './ClimbProgress';
import { useHeights } from '../hooks/useHeights';
import { categoryText, gradeText } from '../services/climbText.utils';

interface NextClimbProps {
  route: Route;
  progressM: number;
}

const MAX_SCALE = 1.15;

/** For a card's surface while riding: the next climb or, on it, the rider's place and what is left. */
export function NextClimb({ route, progressM }: NextClimbProps): ReactElement | null {
  const { distance, height } = useMeasures();
  const heights = useHeights(route);
  const ahead = heights && climbAhead(route, progressM);
  if (!heights || !ahead) return null;

  const { climb, toFootM, toTopM, ascentLeftM, gradePct } = ahead;
  const isClimbing = toFootM === 0;
  const figures = {
    grade: gradeText(gradePct),
    ascent: height(ascentLeftM),
    length: distance(isClimbing ? toTopM : climb.lengthM),
  };
  const headline = isClimbing
    ? t('elevation.gradeAhead', figures)
    : t('elevation.climbIn', { distance: distance(toFootM) });
  const detail = t(isClimbing ? 'elevation.ascentLeft' : 'elevation.climbFigures', figures);
  return (
    <View
      accessible
      role="group"
      aria-label={`${categoryText(climb)}, ${headline}, ${detail}`}
      style={styles.card}
    >
      <CategoryBadge climb={climb} isBrief={isClimbing} />
      {isClimbing ? (
        <ClimbProgress route={route} heights={heights} climb={climb} progressM={progressM} />
      ) : null}
      <View style={isClimbing ? styles.figures : styles.texts}>
        <Text variant="heading" maxScale={MAX_SCALE}>
          {headline}
        </Text>
        <Text variant="strong" maxScale={MAX_SCALE}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 48 },
  texts: { flex: 1 },
  figures: { alignItems: 'flex-end', minWidth: 96 },
});
