import { memo, type ReactElement, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { boundsOf } from '@core/geometry';
import type { LatLon, Route } from '@core/model';
import { boundsOfRoute } from '@core/route';
import { type MapCamera, MapCanvas } from '@features/map';
import { usePlacePins } from '@features/pois';
import { selectVariant, useOffer } from '@features/routing';
import { type useRouteWeather, windLines } from '@features/weather';
import { SHORT_WINDOW } from '@shared/design';

import { useMapFocus } from '../store/mapFocusStore';

/** A short screen keeps more of its height for the figures. */
const SHARE_OF_WINDOW = { usual: 0.34, short: 0.3 };

interface RouteMapProps {
  route: Route;
  forecast: ReturnType<typeof useRouteWeather>;
  coveredBelow: number;
}

const cornersOf = (route: Route): LatLon[] => {
  const [west, south, east, north] = boundsOfRoute(route);
  return [
    { lat: south, lon: west },
    { lat: north, lon: east },
  ];
};

export const RouteMap = memo(function RouteMap({
  route,
  forecast,
  coveredBelow,
}: RouteMapProps): ReactElement {
  const windowHeight = useWindowDimensions().height;
  const share = SHARE_OF_WINDOW[windowHeight < SHORT_WINDOW ? 'short' : 'usual'];
  const height = Math.round(windowHeight * share) + coveredBelow;
  const variants = useOffer((offer) => offer.variants);
  const marker = useMapFocus((focus) => focus.marker);
  const centre = useMapFocus((focus) => focus.centre);
  const places = usePlacePins(route);
  const lines = useMemo(() => windLines(route, forecast), [route, forecast]);
  const others = useMemo(
    () => variants.map((variant) => variant.route).filter(({ id }) => id !== route.id),
    [variants, route.id],
  );
  // As numbers, so that the map stays where the rider put it when only the street names change.
  const [west, south, east, north] = useMemo(
    () => boundsOf(variants.flatMap((variant) => cornersOf(variant.route))),
    [variants],
  );
  const camera = useMemo(
    (): MapCamera =>
      centre
        ? { kind: 'centre', center: centre, zoom: 15 }
        : { kind: 'fit', bounds: [west, south, east, north] },
    [centre, west, south, east, north],
  );
  const handlePressRoute = (id: string): void => {
    const pressed = variants.find((variant) => variant.route.id === id);
    if (pressed) selectVariant(pressed.key);
  };
  return (
    <View style={{ height }}>
      <MapCanvas
        camera={camera}
        padding={{ bottom: coveredBelow }}
        route={route}
        otherRoutes={others}
        onPressRoute={handlePressRoute}
        lines={lines}
        places={places}
        rider={marker}
      />
    </View>
  );
});
