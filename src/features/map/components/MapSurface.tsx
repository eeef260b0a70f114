import { Camera, type CameraRef, LogManager, Map as NativeMap } from '@maplibre/maplibre-react-native';
import { type ReactElement, useEffect, useRef, useState } from 'react';

import type { LatLon } from '@core/model';
import { t } from '@shared/i18n';

import type { MapSurfaceProps } from '../types';
import { openingOf } from '../utils/camera.utils';

// A tile or glyph that cannot be had leaves a blank, which is normal without a connection.
LogManager.onLog(
  ({ tag, message }) => tag === 'Mbgl-HttpRequest' || /Failed to load (tile|glyph)/.test(message),
);

const placeOf = ([lon, lat]: [number, number]): LatLon => ({ lat, lon });

export function MapSurface({
  mapStyle,
  move,
  onPress,
  onLongPress,
  onUserMove,
  onSettle,
  children,
}: MapSurfaceProps): ReactElement {
  const camera = useRef<CameraRef>(null);
  const [openingView] = useState(openingOf(move));
  // The camera throws until the native view exists.
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || !move) return;
    const { isLinear, ...stop } = move;
    // A move is refused while the screen closes.
    camera.current?.setStop({ ...stop, easing: isLinear ? 'linear' : 'ease' }).catch(() => {});
  }, [isLoaded, move]);

  return (
    <NativeMap
      testID="map"
      accessibilityLabel={t('map.label')}
      mapStyle={mapStyle}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsLoaded(true)}
      onPress={({ nativeEvent }) => onPress?.(placeOf(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(placeOf(nativeEvent.lngLat))}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onUserMove()}
      onRegionDidChange={({ nativeEvent: { center, bounds, zoom, bearing } }) =>
        onSettle({ center: placeOf(center), bounds, zoom, bearingDeg: bearing })
      }
    >
      <Camera ref={camera} initialViewState={openingView} maxZoom={19} />
      {children}
    </NativeMap>
  );
}
