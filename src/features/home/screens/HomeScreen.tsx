import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LatLon } from '@core/model';
import { MapCanvas } from '@features/map';
import { space, target } from '@shared/design';

import { DroppedPinCard } from '../components/DroppedPinCard';
import { EmptyHint } from '../components/EmptyHint';
import { LoadedRouteCard } from '../components/LoadedRouteCard';
import { LocationOffNotice } from '../components/LocationOffNotice';
import { MapFoot } from '../components/MapFoot';
import { MapSearch } from '../components/MapSearch';
import { useDroppedPin } from '../hooks/useDroppedPin';
import { useHomeCamera } from '../hooks/useHomeCamera';
import { useHomeLocation } from '../hooks/useHomeLocation';
import { useLoadedRoute } from '../hooks/useLoadedRoute';

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + space.sm + target.riding;
  const route = useLoadedRoute();
  const { fix, isOff } = useHomeLocation();
  const { camera, centreOn, release } = useHomeCamera(route, fix);
  const { pin, drop, lift, plan } = useDroppedPin();
  const [bottom, setBottom] = useState(0);
  const movedTo = useRef<LatLon | undefined>(undefined);

  return (
    <View style={styles.screen}>
      <MapCanvas
        camera={camera}
        padding={{ top, bottom, right: route && fix ? target.normal : 0 }}
        route={route}
        rider={fix ? { lat: fix.lat, lon: fix.lon } : undefined}
        pins={pin ? [pin] : undefined}
        onPress={Keyboard.dismiss}
        onLongPress={(place) => {
          // The pin's card changes the padding, which must not move the map under the finger.
          release();
          drop(place);
        }}
        onUserMove={release}
        onViewChange={({ center }) => (movedTo.current = camera ? undefined : center)}
      />
      <MapSearch near={fix} onChoose={(address) => plan('destination', address)}>
        <MapFoot onLocate={fix ? () => centreOn(fix) : undefined} onCardsHeight={setBottom}>
          {pin ? (
            <DroppedPinCard label={pin.label} onChoose={(kind) => plan(kind, pin)} onClose={lift} />
          ) : null}
          {!pin && isOff ? <LocationOffNotice /> : null}
          {!pin && route ? <LoadedRouteCard route={route} /> : null}
          {!pin && !route ? (
            <EmptyHint onDiscover={() => navigation.navigate('Discover', { around: movedTo.current })} />
          ) : null}
        </MapFoot>
      </MapSearch>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
