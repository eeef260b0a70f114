import { Marker } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toPosition } from '@core/geometry';

import type { MapMarkerProps } from '../types';

export function MapMarker({ place, label, onPress, children }: MapMarkerProps): ReactElement {
  return (
    <Marker
      lngLat={toPosition(place)}
      onPress={(event) => {
        event.stopPropagation();
        onPress?.();
      }}
    >
      <View accessible role={onPress ? 'button' : 'img'} aria-label={label} onAccessibilityTap={onPress}>
        {children}
      </View>
    </Marker>
  );
}
