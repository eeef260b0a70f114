import { render } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { createElement } from 'react';
import { Platform, View } from 'react-native';

import { enableHealth, recordWorkout } from '@features/health';
import { actionOfLink, onSystemAction } from '@features/liveStatus';
import { beginRideFixes } from '@features/location';
import { port } from '@shared/ports';
import { setAppState } from '@test/fakes/appState';
import { healthApp } from '@test/fakes/healthApp';
import { gps } from '@test/fakes/native/expo-location';
import { shade } from '@test/fakes/native/expo-notifications';
import { launcher } from '@test/fakes/native/expo-quick-actions';
import { appleScreen } from '@test/fakes/native/expo-widgets';
import { homeScreen } from '@test/fakes/native/react-native-android-widget';
import { loadWidgetRuntime } from '@test/support/widgetRuntime';

import { launchPhone } from './phone';
import { ScreenLifetime } from './ScreenLifetime';

jest.mock('@shared/config', () => ({ usesLocalServices: false }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const on = (system, name, body) => Platform.OS === system && describe(name, body);
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const nodesOf = (tree) =>
  tree && typeof tree === 'object' ? [tree, ...Object.values(tree).flatMap(nodesOf)] : [];
const valuesOf = (tree, key) => nodesOf(tree).flatMap((node) => node[key] || []);

const glance = (metres) => ({
  turn: { type: 'left', side: 'left' },
  headline: `${metres} m`,
  detail: 'Turn left onto Landstrasse',
  distanceLeft: '9.1 km',
  arrival: '17:40',
});
const FIGURES = '9.1 km left · arrival 17:40';

async function rideLocked() {
  await port('liveStatus').begin(glance(500));
  setAppState('background');
  await pass(5000);
  await port('liveStatus').update(glance(470));
}

beforeEach(async () => {
  jest.useFakeTimers();
  [gps, healthApp, shade, appleScreen, homeScreen].forEach((fake) => fake.reset());
  launchPhone();
  await pass(0);
});

describe('the health store', () => {
  const ride = {
    id: 'ride-1',
    name: 'To Schaan',
    startedAt: '2026-05-01T08:00:00.000Z',
    endedAt: '2026-05-01T09:00:00.000Z',
    distanceM: 18_000,
    savedToHealth: false,
    isSimulated: false,
  };
  const span = { start: Date.parse(ride.startedAt), end: Date.parse(ride.endedAt) };

  it('gets one cycling workout, however often a ride is written', async () => {
    expect([await recordWorkout(ride), await recordWorkout(ride)]).toEqual([true, true]);
    expect(healthApp.records).toMatchObject([
      { kind: 'workout', isCycling: true, ...span },
      { kind: 'distance', metres: 18_000, ...span },
    ]);
  });

  it('keeps the workout when only distances are refused', async () => {
    healthApp.allows = ['workout'];
    expect(await recordWorkout(ride)).toBe(true);
    expect(healthApp.records).toMatchObject([{ kind: 'workout' }]);
  });

  it.each([
    ['refused', { allows: [] }, false],
    ['missing', { isInstalled: false }, false],
    ['failing', { failsOn: 'workout' }, true],
  ])('gets nothing when it is %s', async (_, state, isEnabled) => {
    Object.assign(healthApp, state);
    expect([await enableHealth(), await recordWorkout(ride), healthApp.records]).toEqual([
      isEnabled,
      false,
      [],
    ]);
  });

  it('is not even asked about a simulated, empty or written ride', async () => {
    expect(await recordWorkout({ ...ride, isSimulated: true })).toBe(false);
    expect(await recordWorkout({ ...ride, endedAt: ride.startedAt })).toBe(false);
    expect(await recordWorkout({ ...ride, savedToHealth: true })).toBe(true);
    expect([healthApp.granted, healthApp.records]).toEqual([[], []]);
  });
});

it('offers Start, Stop and Follow on the launcher, and answers the launching shortcut once', async () => {
  const actions = [];
  launcher.launchWith('start');
  const stopFirst = onSystemAction((action) => actions.push(action));
  await pass(0);
  stopFirst();
  const stop = onSystemAction((action) => actions.push(action));
  await pass(0);
  ['follow', 'discard', 'stop'].forEach(launcher.press);
  stop();
  launcher.press('start');
  expect(launcher.items.map(({ title }) => title)).toEqual(['Start last route', 'Stop ride', 'Follow ride']);
  expect(actions).toEqual(['start', 'follow', 'stop']);
});

on('ios', 'the Live Activity and widgets', () => {
  /** What expo-widgets' DynamicView.swift can draw, of the views that we use. */
  const VIEWS = ['TextView', 'ImageView', 'HStackView', 'VStackView', 'SpacerView', 'LinkView'];
  const FAMILIES = ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryCircular'];
  let draw;
  const widget = (widgetFamily, props = appleScreen.timelines.RideWidget[0].props) =>
    draw(appleScreen.layouts.RideWidget, props, { widgetFamily });
  const activity = (environment = {}) =>
    draw(appleScreen.layouts.RideActivity, appleScreen.activities[0].props, environment);
  const actionsIn = (tree) => [...valuesOf(tree, 'url'), ...valuesOf(tree, 'destination')].map(actionOfLink);

  beforeAll(() => void (draw = loadWidgetRuntime()));

  it('12a: stay current on the lock screen and in the Dynamic Island', async () => {
    await rideLocked();
    const { banner, expandedBottom, compactLeading, compactTrailing } = activity();
    for (const tree of [banner, expandedBottom]) {
      expect(valuesOf(tree, 'text')).toEqual(['470 m', 'Turn left onto Landstrasse', FIGURES, 'Stop']);
      expect(actionsIn(tree)).toEqual(['stop']);
    }
    expect([compactLeading.props.systemName, compactTrailing.props.text]).toEqual([
      'arrow.turn.up.left',
      '470 m',
    ]);
    expect(appleScreen.activities.map(({ url }) => actionOfLink(url))).toEqual(['follow']);
  });

  it.each(FAMILIES)('render as %s: in the gallery, between rides and riding', async (family) => {
    const [placeholder, idle] = [widget(family, {}), widget(family)];
    await rideLocked();
    const riding = widget(family);
    expect(valuesOf(idle, 'text')).toContain('No ride');
    expect(valuesOf(riding, 'text')).toContain('470 m');
    expect(actionsIn(riding)).toContain('follow');
    for (const tree of [placeholder, idle, riding]) {
      const views = nodesOf(tree).filter((node) => 'props' in node);
      expect(VIEWS).toEqual(expect.arrayContaining(views.map(({ type }) => type)));
      expect(valuesOf(tree.props.modifiers, '$type')).toContain('containerBackground');
    }
  });

  it('start a ride only by the button, not by a tap on the widget', () => {
    expect(actionsIn(widget('systemMedium'))).toEqual([null, 'start']);
  });

  it('stop showing the last turn of an app that was killed', async () => {
    await rideLocked();
    expect(appleScreen.activities[0].staleDate - Date.now()).toBe(90_000);
    expect(valuesOf(activity({ isStale: true }).banner, 'text')).toEqual([
      '–',
      'Open the app to go on',
      'Stop',
    ]);
    expect(appleScreen.timelines.RideWidget.at(-1).props.headline).toBe('No ride');
  });

  it.each([
    ['18a: end with the ride', () => port('liveStatus').end()],
    ['13a: are cleared at the next launch', launchPhone],
  ])('%s', async (_, finish) => {
    await rideLocked();
    finish();
    await pass(0);
    expect(appleScreen.activities).toEqual([]);
    expect(appleScreen.timelines.RideWidget).toMatchObject([{ props: { headline: 'No ride' } }]);
  });

  it('keep the widgets going where Live Activities are switched off', async () => {
    appleScreen.areActivitiesAllowed = false;
    await rideLocked();
    expect(appleScreen.timelines.RideWidget[0].props.headline).toBe('470 m');
  });

  it('return after iOS has ended the activity, once the app is opened', async () => {
    await rideLocked();
    appleScreen.activities = [];
    setAppState('active');
    await pass(5000);
    await port('liveStatus').update(glance(440));
    expect(appleScreen.activities).toMatchObject([{ props: { headline: '440 m' } }]);
  });
});

on('android', 'the notification and the widget', () => {
  const widget = () => ({
    texts: valuesOf(homeScreen.widgets.RideWidget, 'text'),
    actions: valuesOf(homeScreen.widgets.RideWidget, 'uri').map(actionOfLink),
  });
  const IDLE = { texts: ['No ride', 'Ride your last route again', 'Start'], actions: [null, 'start'] };

  beforeEach(() => homeScreen.add('RideWidget'));

  it('12a: stay current, in one silent notification that the lock screen shows', async () => {
    expect(widget()).toEqual(IDLE);
    await rideLocked();
    expect([...shade.shown.values()]).toMatchObject([
      {
        title: '↰ 470 m · Turn left onto Landstrasse',
        body: FIGURES,
        sticky: true,
        channel: { sound: null, enableVibrate: false, lockscreenVisibility: 1 },
        buttons: [{ buttonTitle: 'Follow' }, { buttonTitle: 'Stop' }],
      },
    ]);
    expect(widget()).toEqual({
      texts: ['↰ 470 m', 'Turn left onto Landstrasse', FIGURES, 'Stop'],
      actions: ['follow', 'stop'],
    });
  });

  it('show while the app is in front, too', async () => {
    shade.status = 'granted';
    await port('liveStatus').begin(glance(500));
    expect([shade.shown.size, shade.prompts]).toEqual([1, 0]);
  });

  it.each([
    ['18a: end with the ride', () => port('liveStatus').end()],
    ['13a: are cleared at the next launch', launchPhone],
  ])('%s', async (_, finish) => {
    await rideLocked();
    finish();
    await pass(0);
    expect([shade.shown.size, widget()]).toEqual([0, IDLE]);
  });

  it('keep the widget going when notifications are refused', async () => {
    shade.allows = false;
    await rideLocked();
    expect([shade.shown.size, widget().texts[0]]).toEqual([0, '↰ 470 m']);
  });

  it('pass on each press once, the one that launched the app too', async () => {
    const actions = [];
    shade.press('ride', 'stop');
    const stop = onSystemAction((action) => actions.push(action));
    await pass(0);
    shade.press('ride');
    stop();
    expect([actions, shade.lastResponse]).toEqual([['stop', 'follow'], null]);
  });
});

it('ends guidance when Android destroys the screen, and loads the app afresh for the next one', async () => {
  const open = () => render(createElement(ScreenLifetime, null, createElement(View, { testID: 'app' })));
  const first = open();
  await beginRideFixes();
  await rideLocked();
  first.unmount();
  await pass(0);
  const isAndroid = Platform.OS === 'android';
  expect([gps.tasks.size, shade.shown.size]).toEqual([isAndroid ? 0 : 1, 0]);
  expect(open().queryByTestId('app') === null).toBe(isAndroid);
  expect(reloadAppAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
