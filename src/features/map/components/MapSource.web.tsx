import { Layer, Source, useMap } from '@vis.gl/react-maplibre';
import type { GeoJSON } from 'geojson';
import type { MapMouseEvent } from 'maplibre-gl';
import { memo, type ReactElement, useEffect, useMemo } from 'react';

import { target } from '@shared/design';

import type { MapSourceProps } from '../types';

export const MapSource = memo(function MapSource({
  id,
  geoJson,
  layers,
  onPress,
}: MapSourceProps): ReactElement {
  const map = useMap().current?.getMap();
  const data = useMemo((): GeoJSON => JSON.parse(geoJson), [geoJson]);

  useEffect(() => {
    if (!map || !onPress) return undefined;
    const handleClick = (event: MapMouseEvent): void => {
      const { x, y } = event.point;
      const drawn = layers.map((layer) => layer.id).filter((layerId) => map.getLayer(layerId));
      // From the fingertip outwards, so that the nearest of several is taken.
      for (const reach of [2, target.normal / 4, target.normal / 2]) {
        const box: [[number, number], [number, number]] = [
          [x - reach, y - reach],
          [x + reach, y + reach],
        ];
        const [feature] = map.queryRenderedFeatures(box, { layers: drawn });
        if (!feature || event.defaultPrevented) continue;
        event.preventDefault();
        onPress(String(feature.properties.id));
      }
    };
    const subscription = map.on('click', handleClick);
    return () => subscription.unsubscribe();
  }, [map, layers, onPress]);

  return (
    <Source id={id} type="geojson" data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </Source>
  );
});
