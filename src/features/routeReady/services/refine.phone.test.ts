import { isKept, saveRouteOrTell } from '@features/library';
import { renameSavedRoute } from '@features/library/services/library.service';
import { offerRoute, selectOfferedRoute, useOffer } from '@features/routing';
import { savedRoutes } from '@shared/storage';
import { refineRoute } from '@shared/streets';
import { disk } from '@test/fakes/asyncStorage';
import { sampleRoute } from '@test/support/sampleRecords';

import { prepareForOffline, refineQuietly } from './refine.service';

jest.mock('@features/offline', () => ({}));
jest.mock('@shared/streets', () => ({ refineRoute: jest.fn() }));
jest.mock('@shared/ports', () => ({ port: jest.fn() }));

const route = sampleRoute();
const offered = () => selectOfferedRoute(useOffer.getState());
const settle = () => new Promise((done) => setTimeout(done, 20));
const stored = () => settle().then(() => savedRoutes.open(route.id));
const NAMED = { isRefined: true, instructions: route.instructions.map(() => ({ street: 'Seeweg' })) };

let tilesArrive;

beforeEach(async () => {
  disk.reset();
  await savedRoutes.list();
  offerRoute(route);
  refineRoute.mockImplementation(
    (bare, _, { signal }) =>
      new Promise((resolve, reject) => {
        const instructions = bare.instructions.map((turn) => ({ ...turn, street: 'Seeweg' }));
        tilesArrive = (isRefined = true) => resolve({ ...bare, instructions, isRefined });
        signal.addEventListener('abort', reject);
      }),
  );
});

test('names that arrive while the route is being written are stored', async () => {
  refineQuietly(route);
  void saveRouteOrTell(route);
  tilesArrive();
  expect(await stored()).toMatchObject(NAMED);
});

test('a saved route gets its names after the rider has left and renamed it', async () => {
  const leave = refineQuietly(route);
  void saveRouteOrTell(route);
  leave();
  await renameSavedRoute(route.id, 'Sunday');
  tilesArrive();
  expect([await stored(), offered()]).toMatchObject(Array(2).fill({ ...NAMED, name: 'Sunday' }));
});

test('the names of some tiles are stored though others are missing', async () => {
  await saveRouteOrTell(route);
  refineQuietly(route);
  tilesArrive(false);
  expect(await stored()).toMatchObject({ ...NAMED, isRefined: false });
});

test('late names do not bring back a deleted route', async () => {
  await saveRouteOrTell(route);
  refineQuietly(route);
  void savedRoutes.remove(route.id);
  tilesArrive();
  await expect(stored()).rejects.toThrow('storage.missing');
});

test('an unsaved route asks for no more tiles once it is left', () => {
  refineQuietly(route)();
  expect(refineRoute.mock.lastCall[2].signal.aborted).toBe(true);
});

test('a download saves the route before its tiles come, and its names after', async () => {
  const prepared = prepareForOffline(route, new AbortController().signal);
  await settle();
  expect(isKept(route.id)).toBe(true);
  tilesArrive();
  expect([await prepared, await stored()]).toMatchObject([true, NAMED]);
});
