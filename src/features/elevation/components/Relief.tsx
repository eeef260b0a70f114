import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@shared/design';

import type { Outline } from '../services/outline.utils';

interface ReliefProps {
  outline: Outline;
}

/** The ground under a route, with its climbs coloured by gradient. */
export const Relief = memo(function Relief({ outline }: ReliefProps): ReactElement {
  const palette = usePalette();
  const { width, height, ground, slopes, ridge } = outline;
  return (
    <View>
      <Svg width={width} height={height}>
        <Path d={ground} fill={palette.primaryTint} />
        {slopes.map(([color, path]) => (
          <Path key={color} d={path} fill={palette[color]} />
        ))}
        <Path d={ridge} fill="none" stroke={palette.textMuted} strokeWidth={1.5} strokeLinejoin="round" />
      </Svg>
    </View>
  );
});
