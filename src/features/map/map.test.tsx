import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { boundsOf } from '@core/geometry';
import { demoRoute } from '@shared/demo';
import { newStamp } from '@shared/utils';
import { cameraStops } from '@test/fakes/native/@maplibre+maplibre-react-native';
import { renderInApp } from '@test/support/render';

import { MapCanvas } from '.';

const demo = demoRoute(newStamp(), 'Demo');
const dataOf = (id) => screen.getByTestId(`source-${id}`).props.data;
const featuresOf = (id) => JSON.parse(dataOf(id)).features;
const event = (nativeEvent) => ({ nativeEvent, stopPropagation() {} });

async function show(first) {
  const control = {};
  function Host() {
    const [props, setProps] = useState(first);
    Object.assign(control, { setProps });
    return <MapCanvas camera={null} {...props} />;
  }
  renderInApp(<Host />);
  await waitFor(() => expect(featuresOf('route')).not.toEqual([]));
  return (changed) => act(() => control.setProps({ ...first, ...changed }));
}

test('with no tile service the route, its pins, the backdrop and the credits are drawn', async () => {
  await show({ route: demo, camera: { kind: 'fit', bounds: boundsOf(demo.points) } });
  expect(screen.getByTestId('map').props.mapStyle.sources).toEqual({});
  expect(featuresOf('route')[0].geometry.coordinates).toHaveLength(demo.points.length);
  expect(featuresOf('backdrop').length).toBeGreaterThan(10);
  expect(screen.getByLabelText('Start of the route')).toBeTruthy();
  expect(screen.getByText('© OpenMapTiles © OpenStreetMap contributors')).toBeTruthy();
});

test('a fix moves the camera and the head of the line, and does not send the route again', async () => {
  const fixAt = (index, progressM) => ({
    progressM,
    rider: { ...demo.points[index], courseDeg: 90 },
    camera: { kind: 'follow', center: demo.points[index], bearingDeg: 90, glideMs: 1000 },
  });
  const update = await show({ route: demo, isRiding: true, ...fixAt(0, 0) });
  const [route, head] = [dataOf('route'), dataOf('route-head')];
  update({ route: { ...demo }, ...fixAt(9, 300) });
  expect(dataOf('route')).toBe(route);
  expect(dataOf('route-head')).not.toBe(head);
  const { lon, lat } = demo.points[9];
  expect(cameraStops.at(-1)).toMatchObject({
    center: [lon, lat],
    bearing: 90,
    duration: 1000,
    easing: 'linear',
  });
  update(fixAt(demo.points.length - 1, 3000));
  expect(cameraStops.at(-1).duration).toBe(0);
});

test('after the rider pans, a change of padding leaves the view alone', async () => {
  const onUserMove = jest.fn();
  const update = await show({
    route: demo,
    onUserMove,
    camera: { kind: 'fit', bounds: boundsOf(demo.points) },
  });
  update({ padding: { bottom: 200 } });
  expect(cameraStops.at(-1).padding.bottom).toBe(200);
  fireEvent(screen.getByTestId('map'), 'regionWillChange', event({ userInteraction: true }));
  update({ padding: { bottom: 300 } });
  expect([onUserMove.mock.calls.length, cameraStops.at(-1).padding.bottom]).toEqual([1, 200]);
});

test('a waypoint in view shows its name, and its description on a tap', async () => {
  const { lat, lon } = demo.points[20];
  const waypoints = [
    { lat, lon, name: 'Spring', desc: 'Drinking water behind the chapel' },
    { lat: 10, lon, name: 'Far away' },
  ];
  await show({ route: { ...demo, waypoints } });
  const view = {
    center: [lon, lat],
    bounds: [lon - 0.01, lat - 0.01, lon + 0.01, lat + 0.01],
    zoom: 14,
    bearing: 0,
  };
  fireEvent(screen.getByTestId('map'), 'regionDidChange', event(view));
  expect(screen.queryByText('Far away')).toBeNull();
  fireEvent.press(screen.getByText('Spring'), event({}));
  expect(screen.getByText('Drinking water behind the chapel')).toBeTruthy();
});
