import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Address, LatLon, RoutePoint } from '@core/model';
import { MapCanvas, type MapPin } from '@features/map';
import { openRouteLink, pinLabel, planWith } from '@features/planner';
import { AddressSearch } from '@features/search';
import { Button, IconButton, Notice } from '@shared/components';
import { shadow, space, target } from '@shared/design';
import { t } from '@shared/i18n';

import { DroppedPinCard } from '../components/DroppedPinCard';
import { EmptyHint } from '../components/EmptyHint';
import { LoadedRouteCard } from '../components/LoadedRouteCard';
import { MapOverlay } from '../components/MapOverlay';
import { useHomeCamera } from '../hooks/useHomeCamera';
import { useHomeLocation } from '../hooks/useHomeLocation';
import { useLoadedRoute } from '../hooks/useLoadedRoute';

const pinAt = (place: LatLon): MapPin => ({
  ...place,
  id: 'pin',
  color: 'pinStop',
  icon: 'map-marker',
  label: pinLabel(place),
});

export function HomeScreen(): ReactElement {
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + space.sm + target.riding;
  const route = useLoadedRoute();
  const { fix, isOff, turnOn } = useHomeLocation();
  const { camera, centreOn, release } = useHomeCamera(route, fix);
  const [pin, setPin] = useState<MapPin | null>(null);
  const [bottom, setBottom] = useState(0);
  const movedTo = useRef<LatLon | undefined>(undefined);

  const handlePlace = (kind: RoutePoint['kind'], { lat, lon, label }: Address): void => {
    planWith(kind, { lat, lon, label });
    setPin(null);
    navigation.navigate('Planner');
  };

  return (
    <View style={styles.screen}>
      <MapCanvas
        camera={camera}
        padding={{ top, bottom }}
        route={route}
        rider={fix ? { lat: fix.lat, lon: fix.lon } : undefined}
        pins={pin ? [pin] : undefined}
        onPress={Keyboard.dismiss}
        onLongPress={(place) => setPin(pinAt(place))}
        onUserMove={release}
        onViewChange={({ center }) => (movedTo.current = camera ? undefined : center)}
      />
      <MapOverlay
        onCardsHeight={setBottom}
        search={
          <AddressSearch
            label={t('home.search')}
            near={fix ?? undefined}
            onChoose={(address) => handlePlace('destination', address)}
            onLink={(link) => void openRouteLink(link)}
          />
        }
        buttons={
          <>
            {fix ? (
              <IconButton
                variant="floating"
                icon="crosshairs-gps"
                label={t('home.locate')}
                onPress={() => centreOn(fix)}
              />
            ) : null}
            <Button
              isLarge
              icon="map-marker-path"
              label={t('home.plan')}
              onPress={() => navigation.navigate('Planner')}
              style={shadow.floating}
            />
          </>
        }
      >
        {isOff && !pin ? (
          <Notice
            icon="crosshairs-off"
            text={t('home.locationOff')}
            action={{ label: t('home.turnOn'), onPress: turnOn }}
          />
        ) : null}
        {pin ? (
          <DroppedPinCard
            label={pin.label}
            onChoose={(kind) => handlePlace(kind, pin)}
            onClose={() => setPin(null)}
          />
        ) : null}
        {!pin && route ? <LoadedRouteCard route={route} /> : null}
        {!pin && !route ? (
          <EmptyHint onDiscover={() => navigation.navigate('Discover', { around: movedTo.current })} />
        ) : null}
      </MapOverlay>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
