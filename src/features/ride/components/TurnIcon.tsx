import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Instruction, InstructionType } from '@core/model';
import { Icon } from '@shared/components';
import { type PaletteColor, usePalette } from '@shared/design';

interface Arrow {
  shaft: string;
  head: [x: number, y: number, angleDeg: number];
  /** The way that is not taken. */
  faint?: string;
}

const HEAD = 'M-8.5 1 L0 -10 L8.5 1 Z';
const TURN: Arrow = { shaft: 'M11 44 V26 a9 9 0 0 1 9 -9 H31', head: [31, 17, 90] };

/** On a 48 by 48 grid, all to the right. The left ones are their mirror images. */
const ARROWS: Record<Exclude<InstructionType, 'stop' | 'arrive'>, Arrow> = {
  straight: { shaft: 'M24 44 V14', head: [24, 14, 0] },
  left: TURN,
  right: TURN,
  slight: { shaft: 'M16 44 V32 q0 -5 3.5 -8.5 L29 14', head: [29, 14, 45] },
  sharp: { shaft: 'M11 44 V12 q0 -8 6 -2 L32 26', head: [32, 26, 137] },
  keep: {
    shaft: 'M22 44 V35 q0 -5 3 -9 L33 15',
    head: [33, 15, 36],
    faint: 'M22 35 q0 -5 -3 -9 L9 12',
  },
  uturn: { shaft: 'M11 44 V18 a11 11 0 0 1 22 0 V28', head: [33, 28, 180] },
  // A third of the road sign. The exit's direction is not known, so no arrow may seem to point at one.
  roundabout: { shaft: 'M24 42.5 A18.5 18.5 0 0 0 41.4 30.3', head: [41.4, 30.3, 12] },
};

interface TurnIconProps {
  instruction: Pick<Instruction, 'type' | 'side' | 'exit'>;
  size: number;
  color: PaletteColor;
}

/** Decoration: the text beside it carries the meaning for screen readers. */
export const TurnIcon = memo(function TurnIcon({
  instruction: { type, side, exit },
  size,
  color,
}: TurnIconProps): ReactElement {
  const ink = usePalette()[color];
  if (type === 'stop') return <Icon name="map-marker" size={size} color={color} />;
  if (type === 'arrive') return <Icon name="flag-checkered" size={size} color={color} />;
  const { shaft, head, faint } = ARROWS[type];
  const isRing = type === 'roundabout';
  const isMirrored = type === 'left' || side === 'left' || (type === 'uturn' && side === null);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <G
          transform={isMirrored ? 'translate(48 0) scale(-1 1)' : undefined}
          fill="none"
          stroke={ink}
          strokeWidth={isRing ? 4.5 : 6.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {faint ? <Path d={faint} opacity={0.35} /> : null}
          {(isRing ? [0, 120, 240] : [0]).map((turnDeg) => (
            <G key={turnDeg} transform={`rotate(${turnDeg} 24 24)`}>
              <Path d={shaft} />
              <Path
                d={HEAD}
                fill={ink}
                strokeWidth={2.5}
                transform={`translate(${head[0]} ${head[1]}) rotate(${head[2]}) scale(${isRing ? 0.58 : 1})`}
              />
            </G>
          ))}
        </G>
      </Svg>
      {isRing && exit ? (
        <View style={styles.centre}>
          <Text allowFontScaling={false} style={[styles.exit, { color: ink, fontSize: size * 0.48 }]}>
            {exit}
          </Text>
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  centre: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  exit: { fontWeight: '700' },
});
