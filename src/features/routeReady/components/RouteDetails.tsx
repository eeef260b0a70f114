import { type ReactElement, useDeferredValue } from 'react';
import { ScrollView } from 'react-native';

import type { Route } from '@core/model';
import { ElevationProfile } from '@features/elevation';
import { OfflineDownload } from '@features/offline';
import { useRouteWeather, WeatherStrip } from '@features/weather';
import { Screen } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';

import { RouteActions } from './RouteActions';
import { RouteFigures } from './RouteFigures';
import { RouteMap } from './RouteMap';
import { RouteNotices } from './RouteNotices';
import { RouteSheets } from './RouteSheets';
import { SheetTiles } from './SheetTiles';
import { StageChoice } from './StageChoice';
import { StartBar } from './StartBar';
import { useRefinement } from '../hooks/useRefinement';
import { prepareForOffline } from '../services/refine.service';
import { markOnMap } from '../store/mapFocusStore';

interface RouteDetailsProps {
  route: Route;
  onBack: () => void;
}

export function RouteDetails({ route, onBack }: RouteDetailsProps): ReactElement {
  const styles = useStyles();
  // The map, the profile and the weather follow a change of variant after its card has.
  const drawn = useDeferredValue(route);
  const forecast = useRouteWeather(drawn);
  useRefinement(route);

  return (
    <Screen
      title={route.name}
      onBack={onBack}
      scrolls={false}
      footer={<StartBar route={route} />}
      overlay={<RouteSheets route={route} />}
    >
      <RouteMap route={drawn} forecast={forecast} coveredBelow={radius.xl} />
      <ScrollView style={styles.panel} contentContainerStyle={styles.details}>
        <RouteFigures route={route} />
        <StageChoice route={route} />
        <RouteNotices route={route} />
        <OfflineDownload route={route} prepare={(signal) => prepareForOffline(route, signal)}>
          <SheetTiles />
        </OfflineDownload>
        <ElevationProfile route={drawn} onScrub={markOnMap} />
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
