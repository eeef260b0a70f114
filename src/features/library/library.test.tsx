import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, files } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { readGpx, writeRouteGpx } from '@core/gpx';
import { finish } from '@core/job';
import { removePack } from '@features/offline';
import { selectOfferedRoute, useOffer } from '@features/routing';
import { rootNavigation } from '@shared/config';
import { savedRoutes } from '@shared/storage';
import { disk } from '@test/fakes/asyncStorage';
import { at, through } from '@test/support/plane';
import { renderInApp } from '@test/support/render';
import { sampleRoute } from '@test/support/sampleRecords';

import { importIncomingFile, ImportProgress, LibraryScreen, saveRouteOrTell } from '.';

jest.mock('@features/offline', () => ({ removePack: jest.fn(), OfflineStatus: () => null }));

const route = sampleRoute({ waypoints: [{ ...at(5, 5), name: 'Café & Bar' }] });
const fileOf = (exported) => Buffer.from(finish(writeRouteGpx(exported)).join(''));
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const navigate = jest.spyOn(rootNavigation, 'navigate').mockImplementation(() => {});

async function openLibrary(...routes) {
  for (const saved of routes) await savedRoutes.save(saved);
  renderInApp(
    <>
      <LibraryScreen />
      <ImportProgress />
    </>,
  );
  await wait(100);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  disk.reset();
  files.clear();
});

test('a picked file opens on Route Ready, and its copy is dropped', async () => {
  const uri = 'file:///cache/DocumentPicker/1f.gpx';
  files.set(uri, fileOf(route));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri, name: 'lake.gpx' }] });
  await openLibrary();
  press('Import GPX');
  press('Import GPX');
  await waitFor(() => expect(navigate).toHaveBeenCalledWith('RouteReady'));
  expect(getDocumentAsync.mock.calls).toEqual([[expect.objectContaining({ type: '*/*' })]]);
  expect(selectOfferedRoute(useOffer.getState())).toMatchObject({ name: route.name, points: route.points });
  expect(files.size).toBe(0);
  expect(screen.getByText('No saved routes')).toBeTruthy();
});

test.each([
  ['content://mail/attachment/17', 1],
  ['file:///shared/Inbox/lake.gpx', 1],
  ['file:///private/documents/Inbox/lake.gpx', 0],
])('a file from another app at %s opens, and %d file stays', async (uri, count) => {
  files.set(uri, fileOf(route));
  await Promise.all([importIncomingFile(uri), wait(1000)]);
  expect(navigate).toHaveBeenCalledWith('RouteReady');
  expect(files.size).toBe(count);
});

test.each([
  ['UTF-8', (text) => Buffer.from(text)],
  ['ISO-8859-1', (text) => Buffer.from(text, 'latin1')],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
])("%s reads without Node's decoder", (encoding, encode) => {
  const bytes = encode(String(fileOf(route)).replace('UTF-8', encoding));
  expect(finish(readGpx(new Uint8Array(bytes))).waypoints).toEqual(route.waypoints);
});

test('a file over 20 MB is refused unread, and one that is gone is explained', async () => {
  const bytes = jest.spyOn(File.prototype, 'bytes');
  files.set('content://huge', { length: 21 * 2 ** 20 });
  await openLibrary();
  await act(() => importIncomingFile('content://huge'));
  expect(screen.getByText('This file is too large. The limit is 20 MB.')).toBeTruthy();
  expect(bytes).not.toHaveBeenCalled();
  await act(() => importIncomingFile('content://gone'));
  expect(screen.getByText(/The file could not be opened/)).toBeTruthy();
  press('Close');
});

test('a large import shows progress, and Cancel ends it without a message', async () => {
  files.set(
    'content://long',
    fileOf(
      sampleRoute({
        points: through(
          [
            [0, 0],
            [60_000, 0],
          ],
          10,
        ),
      }),
    ),
  );
  let deliver;
  const reading = new Promise((resolve) => (deliver = () => resolve(files.get('content://long'))));
  jest.spyOn(File.prototype, 'bytes').mockReturnValueOnce(reading);
  await openLibrary();
  await act(async () => void importIncomingFile('content://long'));
  expect(screen.getByText('Importing GPX')).toBeTruthy();
  press('Cancel');
  deliver();
  await wait(1000);
  expect(screen.queryByText(/Importing GPX|Could not import/)).toBeNull();
  expect(navigate).not.toHaveBeenCalled();
});

test('an export reaches the share sheet as one whole file with a safe name', async () => {
  const long = {
    ...sampleRoute({
      ...route,
      points: through(
        [
          [0, 0],
          [50_000, 0],
        ],
        10,
      ),
    }),
    name: '../Lake: 1/2',
  };
  await openLibrary(long);
  press(`Export GPX: ${long.name}`);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.calls[0];
  expect([uri, options.UTI]).toEqual(['file:///cache/export/Lake%201%202.gpx', 'com.topografix.gpx']);
  expect(finish(readGpx(files.get(uri)))).toMatchObject({
    name: long.name,
    validPoints: 5001,
    waypoints: route.waypoints,
    isCutOff: false,
  });
});

test('deleting removes the route and its pack only once Undo has passed', async () => {
  await openLibrary(route);
  press('Delete: Lake loop');
  await wait(5000);
  expect(screen.getByText('No saved routes')).toBeTruthy();
  press('Undo');
  expect(screen.queryByText('Undo')).toBeNull();
  await wait(20_000);
  expect(removePack).not.toHaveBeenCalled();

  press('Delete: Lake loop');
  await wait(8000);
  expect(removePack.mock.calls).toEqual([[route.id]]);
  expect(disk.entries.size).toBe(0);
});

test('leaving the app completes a deletion', async () => {
  await openLibrary(route);
  press('Delete: Lake loop');
  await wait(100);
  act(() => AppState.addEventListener.mock.calls.at(-1)[1]('background'));
  await wait(1000);
  expect(disk.entries.size).toBe(0);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('with the storage full, Retry saves the route once there is room', async () => {
  await openLibrary();
  disk.isFull = true;
  await act(async () => expect(await saveRouteOrTell(route)).toBe(false));
  await wait(500);
  expect(screen.getByText(/^Could not save route\. The storage is full/)).toBeTruthy();
  disk.isFull = false;
  press('Retry');
  await wait(500);
  expect(screen.getByText('1 saved route')).toBeTruthy();
});

test('a failed rename keeps the typed name', async () => {
  await openLibrary(route);
  press('Rename: Lake loop');
  fireEvent.changeText(screen.getByLabelText('Name'), ' Sunday  loop ');
  disk.isFull = true;
  press('Save');
  await screen.findByText(/^Could not save route/);
  disk.isFull = false;
  press('Retry');
  await screen.findByText('Sunday loop');
});

test('a read error is not shown as an empty library', async () => {
  await savedRoutes.save(route);
  disk.failsRead = () => true;
  await openLibrary();
  expect(screen.getByText('Could not load your routes')).toBeTruthy();
  disk.failsRead = () => false;
  press('Retry');
  await screen.findByText('Lake loop');
});
