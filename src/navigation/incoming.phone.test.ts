import { addEventListener, getInitialURL } from 'expo-linking';

import { importIncomingFile } from '@features/library';
import { openRouteLink } from '@features/planner';
import { rideActions } from '@features/ride';

import { listenToOutside } from './incoming';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('@features/library', () => ({ importIncomingFile: jest.fn() }));
jest.mock('@features/planner', () => ({ openRouteLink: jest.fn() }));
jest.mock('@features/ride', () => ({
  rideActions: { start: jest.fn(), stop: jest.fn(), follow: jest.fn() },
}));

const handlers = { ...rideActions, importIncomingFile, openRouteLink };
const called = () => Object.keys(handlers).flatMap((name) => handlers[name].mock.calls.map(() => name));

beforeEach(() => jest.resetAllMocks());

test.each([
  ['biketbt://start', ['start']],
  ['biketbt://stop?discard=1', ['stop']],
  ['biketbt://follow', ['follow']],
  ['biketbt://', []],
  ['exp+bike-turn-by-turn://expo-development-client/?url=x', []],
  ['file:///Inbox/Tour%201.gpx', ['importIncomingFile']],
  ['content://downloads/document/12', ['importIncomingFile']],
  ['geo:47.14,9.52', ['openRouteLink']],
])('%s, at launch and later, calls %j', async (url, expected) => {
  getInitialURL.mockResolvedValue(url);
  listenToOutside();
  await Promise.resolve();
  expect(called()).toEqual(expected);
  addEventListener.mock.calls[0][1]({ url });
  expect(called()).toEqual([...expected, ...expected]);
});
