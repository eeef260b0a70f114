import { memo, type ReactElement, useCallback, useMemo } from 'react';

import type { Waypoint } from '@core/model';
import { usePalette } from '@shared/design';
import { t } from '@shared/i18n';

import { MapSource } from './MapSource';
import { CAPTION_WIDTH, PinMarker } from './PinMarker';
import { useGeoJson } from '../hooks/useJobResult';
import { useSteadyList } from '../hooks/useSteadyList';
import { dotLayers } from '../services/appLayers.style';
import type { MapPin, MapPose } from '../types';
import { dotsGeoJson } from '../utils/geoJson.utils';
import { pinsWithRoom } from '../utils/pins.utils';

const WAYPOINT_ID = 'waypoint:';
const PLACE_ROOM_DP = 30;
const NONE: never[] = [];

interface LandmarksProps {
  waypoints?: readonly Waypoint[];
  places?: readonly MapPin[];
  pose: MapPose | null;
  onPressWaypoint: (waypoint: Waypoint) => void;
  onPressPlace?: (id: string) => void;
}

/** There may be thousands, so all are dots, and only those in view with room to spare get a badge. */
export const Landmarks = memo(function Landmarks({
  waypoints = NONE,
  places = NONE,
  pose,
  onPressWaypoint,
  onPressPlace,
}: LandmarksProps): ReactElement {
  const palette = usePalette();
  const placePins = useSteadyList(places, (one, other) => one.id === other.id && one.color === other.color);
  const waypointPins = useMemo(
    () =>
      waypoints.map(({ lat, lon, name }, at): MapPin => {
        const label = name || t('map.waypoint');
        return { id: WAYPOINT_ID + at, lat, lon, label, color: 'pinWaypoint', icon: 'flag-variant' };
      }),
    [waypoints],
  );
  const dots = useGeoJson(
    useMemo(() => {
      const all = placePins.concat(waypointPins);
      return all.length ? () => dotsGeoJson(all.map((pin) => ({ ...pin, color: palette[pin.color] }))) : null;
    }, [placePins, waypointPins, palette]),
  );
  const layers = useMemo(() => dotLayers(palette), [palette]);
  const badged = useMemo(
    () => ({
      places: pose ? pinsWithRoom(placePins, pose, PLACE_ROOM_DP) : [],
      waypoints: pose ? pinsWithRoom(waypointPins, pose, CAPTION_WIDTH * 0.75) : [],
    }),
    [placePins, waypointPins, pose],
  );
  const handlePress = useCallback(
    (id: string): void => {
      if (id.startsWith(WAYPOINT_ID)) onPressWaypoint(waypoints[Number(id.slice(WAYPOINT_ID.length))]);
      else onPressPlace?.(id);
    },
    [waypoints, onPressWaypoint, onPressPlace],
  );

  return (
    <>
      <MapSource id="dots" geoJson={dots} layers={layers} onPress={handlePress} />
      {badged.places.map((pin) => (
        <PinMarker key={pin.id} pin={pin} isSmall onPress={onPressPlace} />
      ))}
      {badged.waypoints.map((pin) => (
        <PinMarker key={pin.id} pin={pin} isSmall hasCaption onPress={handlePress} />
      ))}
    </>
  );
});
