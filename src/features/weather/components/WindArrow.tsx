import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@shared/components';

interface WindArrowProps {
  /** Where the wind comes from, clockwise from the top of the screen. */
  fromDeg: number | null;
  size?: number;
}

/** Points the way the air moves. */
export function WindArrow({ fromDeg, size }: WindArrowProps): ReactElement {
  if (fromDeg === null) return <Icon name="weather-windy" size={size} color="textMuted" />;
  return (
    <View style={{ transform: [{ rotate: `${fromDeg}deg` }] }}>
      <Icon name="arrow-down" size={size} color="accent" />
    </View>
  );
}
