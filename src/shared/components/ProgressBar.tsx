import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, themedStyles } from '@shared/design';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(100 * Math.max(0, Math.min(1, share)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: palette.border },
  bar: { height: '100%', backgroundColor: palette.ridingLine },
}));
