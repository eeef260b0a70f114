import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { distanceBetween } from '@core/geometry';
import { asRoutePoints } from '@core/planning';
import { localRouter, selectOfferedRoute, useOffer } from '@features/routing';
import { localGeocoder } from '@features/search';
import { providePorts } from '@shared/ports';
import { gps } from '@test/fakes/native/expo-location';
import { at } from '@test/support/plane';
import { renderInApp } from '@test/support/render';

import { editRoute, PlannerScreen, planWith, recalculateReversed, StopsEditor } from './index';
import { offerDraft } from './services/calculation.service';
import { beginDraft, changeDraft, useDraft } from './store/draftStore';

const mockNavigation = { navigate: jest.fn(), goBack: jest.fn() };
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => mockNavigation,
}));

const place = (label, eastM, northM = 0) => ({ ...at(eastM, northM), label });
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const offered = () => selectOfferedRoute(useOffer.getState());
const settle = () => act(() => new Promise((resume) => setTimeout(resume, 20)));

beforeEach(() => {
  providePorts({ router: localRouter, geocoder: localGeocoder });
  beginDraft();
  gps.reset();
  mockNavigation.navigate.mockClear();
});

test('Calculate starts from the phone’s position and goes on to Route Ready', async () => {
  planWith('destination', place('Work', 4000));
  renderInApp(<PlannerScreen />);
  press('Calculate');
  await settle();
  await act(() => gps.report(at(0, 0)));
  await settle();
  expect(mockNavigation.navigate).toHaveBeenCalledWith('RouteReady', undefined, { pop: true });
  expect(offered().vias).toMatchObject([at(0, 0), { label: 'Work', kind: 'destination' }]);
});

test('a change of plan abandons the calculation that is running', async () => {
  const route = jest.fn(() => new Promise(() => {}));
  providePorts({ router: { route } });
  planWith('start', place('Home', 0));
  planWith('destination', place('Work', 4000));
  renderInApp(<PlannerScreen />);
  press('Calculate');
  await settle();
  press('Swap start and destination');
  await settle();
  expect(route.mock.calls[0][3].signal.aborted).toBe(true);
  expect(screen.getByRole('button', { name: 'Calculate' })).toBeEnabled();
});

test('on the road, stops are added by pin, reordered and removed', async () => {
  let edited;
  function Editor() {
    const [points, setPoints] = useState(
      asRoutePoints([place('', 0), place('Shop', 1), place('Work', 2)]).slice(1),
    );
    edited = points.map(({ kind, label }) => `${kind} ${label}`);
    return <StopsEditor points={points} onChange={setPoints} near={at(0, 0)} />;
  }
  renderInApp(<Editor />);
  press('Add stop');
  press('Choose on map');
  fireEvent(await screen.findByTestId('map'), 'longPress', { nativeEvent: { lngLat: [8.01, 47.02] } });
  press('Use this pin');
  press('Reorder');
  expect(screen.getByRole('button', { name: 'Move Stop 1 up' })).toBeDisabled();
  press('Move Stop 2 up');
  expect(edited).toEqual(['stop Pin 47.02000, 8.01000', 'stop Shop', 'destination Work']);
  press('Move Stop 2 down');
  press('Done');
  press('Remove Stop 1');
  expect(edited).toEqual(['stop Work', 'destination Shop']);
});

test('waypoints survive editing and reversing, and stay behind with a new trip', async () => {
  const waypoints = [{ ...at(10, 10), name: '007' }];
  const [route] = await localRouter.route(
    asRoutePoints([place('Home', 0), place('Work', 4000)]),
    'gravel',
    1,
  );
  editRoute({ ...route, waypoints });
  planWith('stop', place('Shop', 2000, 900));
  await offerDraft(useDraft.getState(), 'gravel');
  const reversed = await recalculateReversed(offered());
  expect(reversed).toMatchObject({
    waypoints,
    profile: 'gravel',
    vias: ['Work', 'Shop', 'Home'].map((label) => ({ label })),
  });

  changeDraft({ isCalculated: true });
  planWith('destination', place('Pool', 900));
  expect(useDraft.getState()).toMatchObject({ waypoints: [], points: [{ type: 'here' }, { type: 'place' }] });
});

test('calculating a round trip again gives other directions, and reversing one keeps it a loop', async () => {
  planWith('start', place('Home', 0));
  changeDraft({ isRoundTrip: true, roundTripKm: 20 });
  const bearings = [];
  for (let search = 0; search < 2; search++) {
    await offerDraft(useDraft.getState(), 'trekking');
    bearings.push(useOffer.getState().variants[0].bearingDeg % 120);
  }
  expect(Math.abs(bearings[0] - bearings[1])).toBeGreaterThan(30);

  const loop = offered();
  const reversed = await recalculateReversed(loop);
  const quarter = ({ points }, count) => points[Math.round((points.length * count) / 4)];
  expect([reversed.source, reversed.vias.length]).toEqual(['roundtrip', 2]);
  expect(distanceBetween(quarter(reversed, 1), quarter(loop, 3))).toBeLessThan(1500);
});
