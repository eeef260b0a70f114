import { type ReactElement, useMemo } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { gradePctBetween, heightAt, type Heights, topOf } from '@core/elevation';
import { GAIN, type Route } from '@core/model';
import { useMeasures } from '@features/preferences';
import { Text } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { CategoryBadge, SMALL_BADGE } from './CategoryBadge';
import { ProfileAxes } from './ProfileAxes';
import { Relief } from './Relief';
import { ReliefMarker } from './ReliefMarker';
import { useWidth } from '../hooks/useWidth';
import { gradeText } from '../services/climbText.utils';
import { outlineOf, summitLabels } from '../services/outline.utils';

interface ProfileChartProps {
  route: Route;
  heights: Heights;
  markedM: number | null;
  onMark: (atM: number) => void;
}

export const CHART_HEIGHT = 128;

const HEADROOM = SMALL_BADGE.height + space.sm;
const READER_STEPS = 20;
const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function ProfileChart({ route, heights, markedM, onMark }: ProfileChartProps): ReactElement {
  const { distanceM } = route;
  const { distance, height } = useMeasures();
  const [width, onLayout] = useWidth();
  const outline = useMemo(
    () => outlineOf(route, heights, 0, route.distanceM, { width, height: CHART_HEIGHT, headroom: HEADROOM }),
    [route, heights, width],
  );
  const labels = useMemo(() => summitLabels(outline, SMALL_BADGE.width), [outline]);

  const markShare = (share: number): void => onMark(distanceM * Math.max(0, Math.min(1, share)));
  const markUnder = ({ x }: { x: number }): void => markShare(x / width);
  // A vertical drag is left to the page, which scrolls.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(markUnder)
    .onUpdate(markUnder);
  const tap = Gesture.Tap().runOnJS(true).onStart(markUnder);
  const step = ({ nativeEvent }: AccessibilityActionEvent): void =>
    markShare((markedM ?? 0) / distanceM + (nativeEvent.actionName === 'increment' ? 1 : -1) / READER_STEPS);

  const readingAt = (atM: number): string => {
    const fromM = Math.max(0, atM - GAIN.smoothingM / 2);
    const gradePct = gradePctBetween(heights, fromM, Math.min(distanceM, atM + GAIN.smoothingM / 2));
    const figures = {
      distance: distance(atM),
      height: height(heightAt(heights, atM)),
      grade: gradeText(gradePct),
    };
    return t('elevation.reading', figures);
  };

  return (
    <View style={styles.chart}>
      <Text
        variant={markedM === null ? 'note' : 'label'}
        color={markedM === null ? 'textMuted' : 'text'}
        maxScale={1.3}
        numberOfLines={1}
      >
        {markedM === null ? t('elevation.dragHint') : readingAt(markedM)}
      </Text>
      <ProfileAxes outline={outline} distanceM={distanceM}>
        <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
          <View
            accessible
            role="slider"
            aria-label={t('elevation.profile')}
            aria-valuemin={0}
            aria-valuemax={Math.round(distanceM)}
            aria-valuenow={Math.round(markedM ?? 0)}
            aria-valuetext={readingAt(markedM ?? 0)}
            accessibilityActions={READER_ACTIONS}
            onAccessibilityAction={step}
            onLayout={onLayout}
            style={styles.relief}
          >
            <Relief outline={outline} />
            {labels.map(({ climb, left }) => {
              const top = Math.max(0, outline.yOf(heightAt(heights, topOf(climb))) - HEADROOM + space.xs);
              return (
                <CategoryBadge
                  key={climb.startM}
                  climb={climb}
                  isSmall
                  style={[styles.summit, { left, top }]}
                />
              );
            })}
            {markedM === null ? null : (
              <ReliefMarker x={outline.xOf(markedM)} y={outline.yOf(heightAt(heights, markedM))} />
            )}
          </View>
        </GestureDetector>
      </ProfileAxes>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.xs },
  relief: { height: CHART_HEIGHT },
  summit: { position: 'absolute' },
});
