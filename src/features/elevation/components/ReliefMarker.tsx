import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@shared/design';

interface ReliefMarkerProps {
  x: number;
  y: number;
}

export const MARKER_SIZE = 14;

/** A place on a relief. It moves without the relief being drawn again. */
export function ReliefMarker({ x, y }: ReliefMarkerProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      testID="relief-marker"
      style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]}
    >
      <View style={styles.dot} />
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  marker: { position: 'absolute', bottom: 0, alignItems: 'center', pointerEvents: 'none' },
  dot: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.surface,
    backgroundColor: palette.accent,
  },
  stem: { flex: 1, width: 2, backgroundColor: palette.accent },
}));
