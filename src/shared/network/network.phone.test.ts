import { setAppState } from '@test/fakes/appState';
import { setConnected } from '@test/fakes/native/expo-network';

import { useConnection, watchConnection } from '.';

const isOnline = () => useConnection.getState().isOnline;

test('news that overtakes the first answer stands', async () => {
  const watching = watchConnection();
  setConnected(false);
  await watching;
  expect(isOnline()).toBe(false);
});

test('a network that came back unannounced is found when the rider returns', async () => {
  setAppState('background');
  setConnected(false);
  setConnected(true, { isAnnounced: false });
  setAppState('active');
  await new Promise(setImmediate);
  expect(isOnline()).toBe(true);
});
