import { type ReactElement, useMemo, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { distanceBetween } from '@core/geometry';
import type { LatLon, Waypoint } from '@core/model';
import { Deferred } from '@shared/components';
import { demoBackdrop } from '@shared/demo';

import { DirectionMarks } from './DirectionMarks';
import { Landmarks } from './Landmarks';
import { MapNotes } from './MapNotes';
import { MapSource } from './MapSource';
import { MapSurface } from './MapSurface';
import { PinMarker } from './PinMarker';
import { FollowedRider, RiderOnMap } from './RiderMark';
import { RouteLines, type RouteLinesProps } from './RouteLines';
import { useCameraMove } from '../hooks/useCameraMove';
import { useMapColors } from '../hooks/useMapColors';
import { backdropLayers } from '../services/appLayers.style';
import { baseMapStyle } from '../services/baseMap.style';
import { useTileAddress } from '../store/tileAddressStore';
import type { MapCamera, MapPadding, MapPin, MapPose, MapRider, MapView } from '../types';
import { NOTHING } from '../utils/geoJson.utils';
import { metresPerDp, routePinsOf } from '../utils/pins.utils';

/** Badges are chosen again only when the view has moved this far, not for every fix. */
const RECHOOSE_AFTER_DP = 60;

interface MapCanvasProps extends RouteLinesProps {
  /** Applied whenever its identity changes. Null leaves the view alone. */
  camera: MapCamera | null;
  padding?: MapPadding;
  pins?: readonly MapPin[];
  /** Too many for a pin each. */
  places?: readonly MapPin[];
  /** Hears of pins and places. */
  onPressPin?: (id: string) => void;
  rider?: MapRider | null;
  onPress?: (place: LatLon) => void;
  onLongPress?: (place: LatLon) => void;
  onUserMove?: () => void;
  onViewChange?: (view: MapView) => void;
  style?: StyleProp<ViewStyle>;
}

const isMuchTheSame = (one: MapPose, other: MapPose): boolean =>
  Math.abs(one.zoom - other.zoom) < 0.2 &&
  distanceBetween(one.center, other.center) < RECHOOSE_AFTER_DP * metresPerDp(one);

/** The app's one map. It fills its parent. */
export function MapCanvas({
  camera,
  padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  pins = [],
  places,
  onPressPin,
  rider,
  onPress,
  onLongPress,
  onUserMove,
  onViewChange,
  style,
  ...lines
}: MapCanvasProps): ReactElement {
  const { route } = lines;
  const colors = useMapColors();
  const address = useTileAddress((tiles) => tiles.address);
  const mapStyle = useMemo(() => baseMapStyle(address, colors), [address, colors]);
  const backdrop = useMemo(() => backdropLayers(colors), [colors]);
  const isDemo = route?.source === 'demo';
  const backdropData = useMemo(() => (isDemo ? JSON.stringify(demoBackdrop) : NOTHING), [isDemo]);
  const routePins = useMemo(() => (route ? routePinsOf(route) : []), [route]);

  const window = useWindowDimensions();
  const [size, setSize] = useState({ width: window.width, height: window.height });
  const padding = useMemo(() => ({ top, right, bottom, left }), [top, right, bottom, left]);
  const { move, letGo } = useCameraMove(camera, padding, size);
  const [pose, setPose] = useState<MapPose | null>(null);
  const [restingBearingDeg, setRestingBearingDeg] = useState(0);
  const [tapped, setTapped] = useState<Waypoint | null>(null);
  const isFollowed = move && rider && camera?.kind === 'follow' && distanceBetween(rider, camera.center) < 1;

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // In a browser, a screen that lies under another has no size.
    const isNew = layout.height > 0 && (layout.width !== size.width || layout.height !== size.height);
    if (isNew) setSize({ width: layout.width, height: layout.height });
  };
  const handleSettle = (settled: MapPose): void => {
    if (!pose || !isMuchTheSame(pose, settled)) setPose(settled);
    if (!isFollowed) setRestingBearingDeg(settled.bearingDeg);
    onViewChange?.({ center: settled.center, bounds: settled.bounds });
  };

  return (
    <View style={[styles.canvas, { backgroundColor: colors.land }, style]} onLayout={handleLayout}>
      <Deferred>
        <MapSurface
          mapStyle={mapStyle}
          move={move}
          onPress={(place) => {
            setTapped(null);
            onPress?.(place);
          }}
          onLongPress={onLongPress}
          onUserMove={() => {
            if (move) setRestingBearingDeg(move.bearing);
            letGo();
            onUserMove?.();
          }}
          onSettle={handleSettle}
        >
          <MapSource id="backdrop" geoJson={backdropData} layers={backdrop} />
          <RouteLines {...lines} view={pose?.bounds ?? null} />
          <Landmarks
            waypoints={route?.waypoints}
            places={places}
            pose={pose}
            onPressWaypoint={setTapped}
            onPressPlace={onPressPin}
          />
          {route && !lines.isRiding ? <DirectionMarks path={route} /> : null}
          {routePins.map((pin) => (
            <PinMarker key={pin.id} pin={pin} />
          ))}
          {pins.map((pin) => (
            <PinMarker key={pin.id} pin={pin} onPress={onPressPin} />
          ))}
          {rider && !isFollowed ? (
            <RiderOnMap rider={rider} mapBearingDeg={move?.bearing ?? restingBearingDeg} />
          ) : null}
        </MapSurface>
      </Deferred>
      {isFollowed ? (
        <FollowedRider rider={rider} mapBearingDeg={move.bearing} padding={move.padding} />
      ) : null}
      <MapNotes
        padding={padding}
        waypoint={tapped && route?.waypoints.includes(tapped) ? tapped : null}
        onCloseWaypoint={() => setTapped(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: 'hidden' } });
