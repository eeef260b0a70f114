import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { finish } from '@core/job';
import { assembleRoute } from '@core/route';
import { DiscoverScreen, localCycleRoutes } from '@features/discover';
import { localPlaces, PlacesSheet, PlaceStorageRow } from '@features/pois';
import { selectOfferedRoute, useOffer } from '@features/routing';
import { localWeather, WeatherAheadSheet } from '@features/weather';
import { clockText } from '@shared/i18n';
import { useConnection } from '@shared/network';
import { providePorts } from '@shared/ports';
import { newStamp } from '@shared/utils';

import { renderInApp } from './support/render';

// Lists measure their items, which nothing does here.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

const PATIENT = { timeout: 30_000 };
const points = [47.1, 47.2].map((lat) => ({ lat, lon: 9.515 }));
const route = finish(
  assembleRoute({ ...newStamp(), name: 'North', source: 'gpx', profile: 'trekking', points }),
);

beforeEach(() => {
  useConnection.setState({ isOnline: true });
  providePorts({ pois: localPlaces, weather: localWeather, cycleRoutes: localCycleRoutes });
});

test('places load when the connection returns, become a via, and can be cleared', async () => {
  const onAddVia = jest.fn();
  useConnection.setState({ isOnline: false });
  renderInApp(
    <>
      <PlaceStorageRow />
      <PlacesSheet route={route} getProgressM={() => 2000} isRiding onAddVia={onAddVia} onClose={jest.fn()} />
    </>,
  );
  await screen.findByText(/not downloaded/, {}, PATIENT);
  act(() => useConnection.setState({ isOnline: true }));
  fireEvent.press((await screen.findAllByLabelText(/km ahead · .* off route/, {}, PATIENT))[0]);
  const [place, alongM] = onAddVia.mock.lastCall;
  expect(alongM).toBeCloseTo((place.lat - 47.1) * 111_195, -1);

  act(() => useConnection.setState({ isOnline: false }));
  await screen.findByText(/^0\.1\sMB/, {}, PATIENT);
  fireEvent.press(screen.getByLabelText('Clear cached POIs'));
  fireEvent.press(screen.getByLabelText('Clear'));
  await screen.findByText(/not downloaded/, {}, PATIENT);
});

test('the weather ahead ends at the arrival time, with its credit', async () => {
  const nowMs = Date.parse('2026-06-01T08:00:00Z');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
  renderInApp(<WeatherAheadSheet route={route} progressM={2000} leftS={1500} onClose={jest.fn()} />);
  await screen.findByText(`${clockText(nowMs + 1_500_000)} · 9.1 km ahead`, {}, PATIENT);
  // Jest's phone has large text, where the temperature joins this line.
  expect(screen.getAllByText(/^\d+ °C · Rain 20 % · Headwind 14 km\/h$/)).toHaveLength(3);
  expect(screen.getByLabelText('Weather data by Open-Meteo.com')).toBeTruthy();
  clock.mockRestore();
});

test('a discovered route is offered with its gap and cues', async () => {
  const Stack = createNativeStackNavigator();
  renderInApp(
    <Stack.Navigator>
      <Stack.Screen name="Discover" component={DiscoverScreen} initialParams={{ around: points[0] }} />
      <Stack.Screen name="RouteReady">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );
  fireEvent.press(await screen.findByLabelText(/^Rhein-Route/, {}, PATIENT));
  await screen.findByText(/Gaps in the mapped route: 1/, {}, PATIENT);
  fireEvent.press(screen.getByLabelText(/^Follow route/));
  await waitFor(() => expect(selectOfferedRoute(useOffer.getState())?.source).toBe('discovered'), PATIENT);
  const { gaps, instructions, cueSource } = selectOfferedRoute(useOffer.getState());
  expect([gaps.length, cueSource, instructions.at(-1).type]).toEqual([1, 'shape', 'arrive']);
});
