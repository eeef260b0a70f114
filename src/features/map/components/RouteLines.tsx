import { type ReactElement, useMemo } from 'react';

import { lineOf } from '@core/geometry';
import type { Bounds, Path, Route } from '@core/model';
import { usePalette } from '@shared/design';

import { MapSource } from './MapSource';
import { useGeoJson } from '../hooks/useJobResult';
import { useMapColors } from '../hooks/useMapColors';
import { useSteadyList } from '../hooks/useSteadyList';
import { casedLine, lineLayers, otherRouteLayers, routeLayers } from '../services/appLayers.style';
import type { MapLine } from '../types';
import { NOTHING, pathsGeoJson, routeGeoJson, routeHeadAt } from '../utils/geoJson.utils';
import { isLong } from '../utils/overview.utils';

export interface RouteLinesProps {
  route?: Route | null;
  isRiding?: boolean;
  /** Dims the route up to here. */
  progressM?: number;
  /** Muted, under the route. */
  otherRoutes?: readonly Route[];
  onPressRoute?: (id: string) => void;
  /** Over the route. */
  lines?: readonly MapLine[];
}

export function RouteLines({
  route,
  isRiding = false,
  progressM,
  otherRoutes = [],
  onPressRoute,
  lines = [],
  view,
}: RouteLinesProps & { view: Bounds | null }): ReactElement {
  const palette = usePalette();
  const colors = useMapColors();
  const isCut = progressM !== undefined;
  const shown = useSteadyList(route ? [route] : [], (one, other) => one.points === other.points).at(0);
  const others = useSteadyList(
    otherRoutes,
    (one, other) => one.id === other.id && one.points === other.points,
  );
  const extras = useSteadyList(
    lines,
    (one, other) => one.color === other.color && one.path.points === other.path.points,
  );

  // Only a long line that is not being ridden is drawn anew for each view.
  const viewFor = (paths: readonly Path[]): Bounds | null => (!isCut && paths.some(isLong) ? view : null);
  const routeView = viewFor(shown ? [shown] : []);
  const othersView = viewFor(others);
  const extrasView = viewFor(extras.map(({ path }) => path));

  const routeData = useGeoJson(
    useMemo(() => (shown ? () => routeGeoJson(shown, isCut, routeView) : null), [shown, isCut, routeView]),
  );
  const othersData = useGeoJson(
    useMemo(() => {
      const paths = others.map((path) => ({ path, properties: { id: path.id } }));
      return paths.length ? () => pathsGeoJson(paths, othersView) : null;
    }, [others, othersView]),
  );
  const extrasData = useGeoJson(
    useMemo(() => {
      const paths = extras.map(({ id, path, color }) => ({
        path,
        properties: { id, color: palette[color] },
      }));
      return paths.length ? () => pathsGeoJson(paths, extrasView) : null;
    }, [extras, extrasView, palette]),
  );

  const head = useMemo(
    () => (shown && progressM !== undefined ? routeHeadAt(lineOf(shown), progressM) : null),
    [shown, progressM],
  );
  const firstBrightPiece = head?.firstBrightPiece ?? 0;
  const ownLayers = useMemo(
    () => routeLayers(palette, colors, isRiding, firstBrightPiece),
    [palette, colors, isRiding, firstBrightPiece],
  );
  const layers = useMemo(
    () => ({
      others: otherRouteLayers(palette),
      head: casedLine('route-head', palette, isRiding),
      extras: lineLayers(isRiding),
    }),
    [palette, isRiding],
  );

  return (
    <>
      <MapSource id="other-routes" geoJson={othersData} layers={layers.others} onPress={onPressRoute} />
      <MapSource id="route" geoJson={routeData} layers={ownLayers} />
      <MapSource id="route-head" geoJson={head?.geoJson ?? NOTHING} layers={layers.head} />
      <MapSource id="lines" geoJson={extrasData} layers={layers.extras} />
    </>
  );
}
