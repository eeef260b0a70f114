import { Marker } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toPosition } from '@core/geometry';

import { type MapMarkerProps, MARKER_RANK } from '../types';

export function MapMarker({ place, label, rank, onPress, children }: MapMarkerProps): ReactElement {
  return (
    <Marker
      lngLat={toPosition(place)}
      style={{ zIndex: MARKER_RANK[rank] }}
      onPress={(event) => {
        event.stopPropagation();
        onPress?.();
      }}
    >
      <View
        accessible={Boolean(label)}
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        onAccessibilityTap={onPress}
      >
        {children}
      </View>
    </Marker>
  );
}
