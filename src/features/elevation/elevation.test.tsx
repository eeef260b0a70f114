import { fireEvent, screen } from '@testing-library/react-native';

import { distanceBetween } from '@core/geometry';
import { finish } from '@core/job';
import { assembleRoute } from '@core/route';
import { at, through } from '@test/support/plane';
import { renderInApp } from '@test/support/render';

import { ElevationProfile, NextClimb } from '.';

const routeOn = (points) => finish(assembleRoute({ id: 'hill', profile: 'trekking', points }));
const hill = routeOn(
  through(
    [
      [0, 0, 400],
      [1000, 0, 400],
      [3000, 0, 500],
      [4000, 0, 500],
    ],
    50,
  ),
);

test.each([
  [400, /^Hors catégorie climb, Climb in 600\sm, 2.0\skm · 5\s% · 100\sm up$/],
  [2000, /^Hors catégorie climb, 5\s% ahead, 50\sm to climb$/],
])('the riding card at %i m tells what lies ahead', (progressM, label) => {
  renderInApp(<NextClimb route={hill} progressM={progressM} />);
  expect(screen.getByLabelText(label)).toBeTruthy();
});

test('the riding card goes after the last climb', () => {
  renderInApp(<NextClimb route={hill} progressM={3100} />);
  expect(screen.queryByLabelText(/climb/i)).toBeNull();
});

test('a screen reader can step along the profile', () => {
  const onScrub = jest.fn();
  renderInApp(<ElevationProfile route={hill} onScrub={onScrub} />);
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(distanceBetween(onScrub.mock.lastCall[0], at(200, 0))).toBeLessThan(1);
});

test('a route without heights says so', () => {
  renderInApp(<ElevationProfile route={routeOn([at(0, 0), at(900, 0)])} onScrub={jest.fn()} />);
  expect(screen.getByText(/no elevation/)).toBeTruthy();
});
