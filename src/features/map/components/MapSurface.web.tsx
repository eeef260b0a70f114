import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as BrowserMap } from '@vis.gl/react-maplibre';
import * as maplibre from 'maplibre-gl';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LatLon } from '@core/model';
import { t } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

import { useLongPress } from '../hooks/useLongPress';
import { BASE_SOURCE } from '../services/baseMap.style';
import { readMapFile } from '../services/mapFile.service';
import type { MapPose, MapSurfaceProps } from '../types';
import { openingOf } from '../utils/camera.utils';

const STORED = 'stored://';
const REMOVE_AFTER_MS = 300;

maplibre.setWorkerUrl('/maplibre/worker.js');
// Keeps the worker alive between maps: it could not be loaded again without a connection.
maplibre.prewarm();
maplibre.addProtocol('stored', async ({ url }, { signal }) => ({
  data: await readMapFile(url.slice(STORED.length), signal),
}));

const throughStorage: maplibre.RequestTransformFunction = (url) => ({
  url: url.startsWith('http') ? STORED + url : url,
});

const placeOf = (position: maplibre.LngLat): LatLon => ({ lat: position.lat, lon: position.wrap().lng });

function poseOf(map: maplibre.Map): MapPose {
  const [[west, south], [east, north]] = map.getBounds().toArray();
  return {
    center: placeOf(map.getCenter()),
    bounds: [west, south, east, north],
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
  };
}

/** Giving up the graphics context takes several frames, which the next screen should not wait for. */
function removeLater(map: maplibre.Map): void {
  map.remove = () => {
    // A source that still found itself on the map would serialise the whole style to take its layers out.
    Object.assign(map, {
      resize: () => map,
      redraw: () => map,
      triggerRepaint() {},
      getSource() {},
      getLayer() {},
    });
    setTimeout(() => maplibre.Map.prototype.remove.call(map), REMOVE_AFTER_MS);
  };
}

export function MapSurface({
  mapStyle,
  move,
  onPress,
  onLongPress,
  onUserMove,
  onSettle,
  children,
}: MapSurfaceProps): ReactElement {
  const [map, setMap] = useState<maplibre.Map | null>(null);
  const [opening] = useState(openingOf(move));
  const isOnline = useIsOnline();
  const longPress = useLongPress(({ lngLat }) => onLongPress?.(placeOf(lngLat)));

  const handleMap = useCallback((ref: { getMap(): maplibre.Map } | null): void => {
    const created = ref?.getMap() ?? null;
    if (created) removeLater(created);
    created?.touchZoomRotate.disableRotation();
    created?.keyboard.disableRotation();
    // Browser tests ask the map what it has drawn.
    Object.assign(created?.getContainer().parentElement ?? {}, { map: created });
    setMap(created);
  }, []);

  useEffect(() => {
    // Easing would take the map out of the rider's hand.
    if (!move || map?.dragPan.isActive()) return;
    const { isLinear, ...options } = move;
    map?.easeTo({ ...options, ...(isLinear && { easing: (share) => share, essential: true }) });
  }, [map, move]);

  useEffect(() => {
    // The phone's map retries failed tiles by itself; this one must be told.
    if (isOnline && map?.getSource(BASE_SOURCE)) map.refreshTiles(BASE_SOURCE);
  }, [map, isOnline]);

  return (
    <View testID="map" style={StyleSheet.absoluteFill}>
      <BrowserMap
        ref={handleMap}
        mapLib={maplibre}
        mapStyle={mapStyle}
        initialViewState={{
          longitude: opening.center[0],
          latitude: opening.center[1],
          zoom: opening.zoom,
          bearing: opening.bearing,
          padding: opening.padding,
        }}
        transformRequest={throughStorage}
        locale={{ 'Map.Title': t('map.label') }}
        attributionControl={false}
        dragRotate={false}
        touchPitch={false}
        maxZoom={19}
        onError={({ error, ...event }) => 'sourceId' in event || console.error(error)}
        onClick={(event) => {
          // Sources hear the click after the map, and claim it by preventing its default.
          queueMicrotask(
            () => event.defaultPrevented || longPress.hasFired() || onPress?.(placeOf(event.lngLat)),
          );
        }}
        onMouseDown={longPress.begin}
        onTouchStart={(event) => (event.points.length === 1 ? longPress.begin(event) : longPress.cancel())}
        onMouseUp={longPress.cancel}
        onTouchEnd={longPress.cancel}
        onTouchCancel={longPress.cancel}
        onContextMenu={longPress.fire}
        onMoveStart={({ originalEvent }) => {
          if (!originalEvent) return;
          longPress.cancel();
          onUserMove();
        }}
        onMoveEnd={({ target }) => onSettle(poseOf(target))}
        onLoad={({ target }) => onSettle(poseOf(target))}
      >
        {children}
      </BrowserMap>
    </View>
  );
}
