import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePreferences } from '@features/preferences';
import { Text } from '@shared/components';
import { space, themedStyles, useTextScale } from '@shared/design';

import { distanceTicks, heightTicks } from '../services/axis.utils';
import type { Outline } from '../services/outline.utils';

const MAX_SCALE = 1.3;
const LABEL = { variant: 'caption', color: 'textMuted', maxScale: MAX_SCALE } as const;
const LABEL_BOX = { width: 54, height: 22 };

interface ProfileAxesProps {
  outline: Outline;
  distanceM: number;
  /** The plot. */
  children: ReactNode;
}

export function ProfileAxes({ outline, distanceM, children }: ProfileAxesProps): ReactElement {
  const styles = useStyles();
  const units = usePreferences((settings) => settings.units);
  const width = LABEL_BOX.width * Math.min(useTextScale(), MAX_SCALE);
  const levels = heightTicks(outline.lowM, outline.highM, units);
  const marks = distanceTicks(distanceM, units, Math.max(1, Math.floor(outline.width / width) - 1));
  // The last may reach into the card's padding, but no farther.
  const leftOf = (atM: number): number =>
    Math.min(outline.xOf(atM) - width / 2, outline.width - width + space.md);
  return (
    <View style={styles.frame}>
      <View aria-hidden>
        {levels.map(({ atM, text }, index) => (
          // Each stays in the flow, so that the widest sets the column's width.
          <View
            key={text}
            style={[styles.level, { top: outline.yOf(atM) - (index + 0.5) * LABEL_BOX.height }]}
          >
            <Text {...LABEL}>{text}</Text>
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        {levels.map(({ atM, text }) => (
          <View key={text} style={[styles.rule, { top: outline.yOf(atM) }]} />
        ))}
        {children}
        <View aria-hidden style={styles.marks}>
          {marks.map(({ atM, text }) => (
            <Text key={text} {...LABEL} style={[styles.mark, { width, left: leftOf(atM) }]}>
              {text}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flexDirection: 'row', gap: space.sm },
  level: { height: LABEL_BOX.height, alignItems: 'flex-end', justifyContent: 'center' },
  plot: { flex: 1 },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: StyleSheet.hairlineWidth,
    backgroundColor: palette.border,
  },
  marks: { height: LABEL_BOX.height },
  mark: { position: 'absolute', top: space.xs, textAlign: 'center' },
}));
