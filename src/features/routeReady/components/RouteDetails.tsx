import { type ReactElement, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';

import type { Route } from '@core/model';
import { ElevationProfile } from '@features/elevation';
import { OfflineDownload } from '@features/offline';
import { PlacesSheet } from '@features/pois';
import { useRouteWeather, WeatherStrip } from '@features/weather';
import { Screen, Tile } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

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
  const styles = useStyles();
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
      <RouteMap route={route} forecast={forecast} coveredBelow={radius.xl} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.details}>
        <RouteFigures route={route} />
        <StageChoice route={route} />
        <RouteNotices route={route} />
        <OfflineDownload route={route} prepare={(signal) => prepareForOffline(route, signal)}>
          <Tile
            isRaised
            icon="map-marker-radius-outline"
            label={t('routeReady.places')}
            onPress={() => setSheet('places')}
          />
          <Tile isRaised icon="directions" label={t('routeReady.turns')} onPress={() => setSheet('turns')} />
        </OfflineDownload>
        <ElevationProfile route={route} onScrub={markOnMap} />
        <WeatherStrip forecast={forecast} />
        <RouteActions route={route} />
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: {
    marginTop: -radius.xl,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: palette.page,
  },
  details: { gap: space.md, padding: space.md },
}));
