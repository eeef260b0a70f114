import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Route } from '@core/model';
import { ElevationProfile } from '@features/elevation';
import { OfflineDownload } from '@features/offline';
import { PlacesSheet } from '@features/pois';
import { useRouteWeather, WeatherStrip } from '@features/weather';
import { Card, Screen } from '@shared/components';
import { space } from '@shared/design';

import { RouteActions } from './RouteActions';
import { RouteFigures } from './RouteFigures';
import { RouteMap } from './RouteMap';
import { RouteNotices } from './RouteNotices';
import { StageChoice } from './StageChoice';
import { StartBar } from './StartBar';
import { TurnSheet } from './TurnSheet';
import { useRefinement } from '../hooks/useRefinement';
import { prepareForOffline } from '../services/refine.service';
import { markOnMap, showOnMap } from '../store/mapFocusStore';
import { addViaToOffered } from '../store/routeEditStore';

interface RouteDetailsProps {
  route: Route;
  onBack: () => void;
}

export function RouteDetails({ route, onBack }: RouteDetailsProps): ReactElement {
  const forecast = useRouteWeather(route);
  const [sheet, setSheet] = useState<'places' | 'turns' | null>(null);
  useRefinement(route);
  useEffect(() => () => showOnMap(null), [route.id, sheet]);

  const closeSheet = (): void => setSheet(null);
  const sheets = {
    turns: <TurnSheet route={route} onClose={closeSheet} />,
    places: (
      <PlacesSheet
        route={route}
        onClose={closeSheet}
        onAddVia={(place, alongM) => {
          closeSheet();
          void addViaToOffered(route, place, alongM);
        }}
      />
    ),
  };

  return (
    <Screen
      title={route.name}
      onBack={onBack}
      scrolls={false}
      footer={<StartBar route={route} />}
      overlay={sheet && sheets[sheet]}
    >
      <RouteMap route={route} forecast={forecast} />
      <ScrollView contentContainerStyle={styles.details}>
        <RouteFigures route={route} />
        <StageChoice route={route} />
        <RouteNotices route={route} />
        <Card>
          <ElevationProfile route={route} onScrub={markOnMap} />
        </Card>
        <WeatherStrip forecast={forecast} />
        <OfflineDownload route={route} prepare={(signal) => prepareForOffline(route, signal)} />
        <RouteActions
          route={route}
          onShowPlaces={() => setSheet('places')}
          onShowTurns={() => setSheet('turns')}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ details: { gap: space.md, padding: space.md } });
