import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '@shared/design';
import { t } from '@shared/i18n';

import { MapMarker } from './MapMarker';
import { useGlide } from '../hooks/useGlide';
import type { Insets, MapRider } from '../types';

const SIZE = 56;

interface RiderMarkProps {
  rider: MapRider;
  mapBearingDeg: number;
}

function RiderSymbol({ rider: { courseDeg }, mapBearingDeg }: RiderMarkProps): ReactElement {
  const { cue, white, ridingLine } = usePalette();
  const hasCourse = typeof courseDeg === 'number';
  return (
    <View style={hasCourse && { transform: [{ rotate: `${courseDeg - mapBearingDeg}deg` }] }}>
      <Svg width={SIZE} height={SIZE} viewBox="-28 -28 56 56">
        <Circle r={hasCourse ? 27 : 20} fill={ridingLine} opacity={0.22} />
        <Circle r={hasCourse ? 20 : 11} fill={white} />
        {hasCourse ? (
          <Path
            d="M0 -14 L10 11 L0 6 L-10 11 Z"
            fill={cue}
            stroke={cue}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        ) : (
          <Circle r={8} fill={ridingLine} />
        )}
      </Svg>
    </View>
  );
}

export function RiderOnMap(props: RiderMarkProps): ReactElement {
  return (
    <MapMarker place={useGlide(props.rider)} label={t('map.rider')} rank="rider">
      <RiderSymbol {...props} />
    </MapMarker>
  );
}

interface FollowedRiderProps extends RiderMarkProps {
  padding: Insets;
}

/** Stands still on the screen while the map glides beneath, which costs no JavaScript between fixes. */
export function FollowedRider({ padding, ...props }: FollowedRiderProps): ReactElement {
  return (
    <View style={[styles.area, padding]}>
      <View accessible role="img" aria-label={t('map.rider')}>
        <RiderSymbol {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
