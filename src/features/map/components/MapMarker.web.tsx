import { Marker, type MarkerInstance } from '@vis.gl/react-maplibre';
import { type ReactElement, useEffect, useRef } from 'react';

import { type MapMarkerProps, MARKER_RANK } from '../types';

export function MapMarker({ place, label, rank, onPress, children }: MapMarkerProps): ReactElement {
  const marker = useRef<MarkerInstance>(null);
  const role = onPress ? 'button' : 'img';
  useEffect(() => {
    const attributes = { role, ariaLabel: label ?? null, ariaHidden: String(!label) };
    Object.assign(marker.current?.getElement() ?? {}, attributes);
  }, [role, label]);
  return (
    <Marker
      ref={marker}
      longitude={place.lon}
      latitude={place.lat}
      subpixelPositioning
      style={{ zIndex: MARKER_RANK[rank], pointerEvents: onPress ? 'auto' : 'none' }}
      onClick={({ originalEvent }) => {
        originalEvent.stopPropagation();
        onPress?.();
      }}
    >
      {children}
    </Marker>
  );
}
