import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { heightAt, type Heights, topOf } from '@core/elevation';
import type { Climb, Route } from '@core/model';
import { themedStyles } from '@shared/design';

import { Relief } from './Relief';
import { MARKER_SIZE, ReliefMarker } from './ReliefMarker';
import { useWidth } from '../hooks/useWidth';
import { outlineOf } from '../services/outline.utils';

interface ClimbProgressProps {
  route: Route;
  heights: Heights;
  climb: Climb;
  progressM: number;
}

const FRAME = { height: 48, headroom: MARKER_SIZE / 2 };

/** One climb's profile, faded behind the rider. */
export function ClimbProgress({ route, heights, climb, progressM }: ClimbProgressProps): ReactElement {
  const styles = useStyles();
  const [width, onLayout] = useWidth();
  const outline = useMemo(
    () => outlineOf(route, heights, climb.startM, topOf(climb), { ...FRAME, width }),
    [route, heights, climb, width],
  );
  const x = outline.xOf(progressM);
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <View style={styles.layer}>
        <Relief outline={outline} />
      </View>
      <View style={[styles.layer, styles.ridden, { width: x }]} />
      <ReliefMarker x={x} y={outline.yOf(heightAt(heights, progressM))} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flex: 1, height: FRAME.height },
  layer: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  ridden: { opacity: 0.65, backgroundColor: palette.surface },
}));
