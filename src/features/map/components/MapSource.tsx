import { GeoJSONSource, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactElement } from 'react';

import type { MapSourceProps } from '../types';

export const MapSource = memo(function MapSource({
  id,
  geoJson,
  layers,
  onPress,
}: MapSourceProps): ReactElement {
  return (
    <GeoJSONSource
      id={id}
      data={geoJson}
      onPress={
        onPress &&
        ((event) => {
          event.stopPropagation();
          onPress(String(event.nativeEvent.features[0]?.properties?.id));
        })
      }
    >
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});
