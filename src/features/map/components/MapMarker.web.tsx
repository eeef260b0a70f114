import { Marker, type MarkerInstance } from '@vis.gl/react-maplibre';
import { type ReactElement, useEffect, useRef } from 'react';

import type { MapMarkerProps } from '../types';

const PASSIVE = { pointerEvents: 'none' } as const;

export function MapMarker({ place, label, onPress, children }: MapMarkerProps): ReactElement {
  const marker = useRef<MarkerInstance>(null);
  const role = onPress ? 'button' : 'img';
  useEffect(() => {
    marker.current?.getElement().setAttribute('role', role);
    marker.current?.getElement().setAttribute('aria-label', label);
  }, [role, label]);
  return (
    <Marker
      ref={marker}
      longitude={place.lon}
      latitude={place.lat}
      subpixelPositioning
      style={onPress ? undefined : PASSIVE}
      onClick={({ originalEvent }) => {
        originalEvent.stopPropagation();
        onPress?.();
      }}
    >
      {children}
    </Marker>
  );
}
