import { selectOfferedRoute, useOffer } from '@features/routing';
import { rootNavigation } from '@shared/config';
import { savedRoutes } from '@shared/storage';
import { sampleRoute } from '@test/support/sampleRecords';

import { openSavedRoute } from './library.service';

jest.mock('@shared/config', () => ({
  ...jest.requireActual('@shared/config'),
  rootNavigation: { isReady: () => true, getCurrentRoute: jest.fn(), navigate: jest.fn() },
}));

beforeEach(async () => {
  jest.clearAllMocks();
  rootNavigation.getCurrentRoute.mockReturnValue({ key: 'library' });
  for (const id of ['first', 'second']) await savedRoutes.save(sampleRoute({ id }));
});

test('of two routes tapped in a row, only the second opens', async () => {
  await Promise.all([openSavedRoute('first'), openSavedRoute('second')]);
  expect(rootNavigation.navigate).toHaveBeenCalledTimes(1);
  expect(selectOfferedRoute(useOffer.getState()).id).toBe('second');
});

test('a route does not open over the screen that the rider has gone on to', async () => {
  const opening = openSavedRoute('first');
  rootNavigation.getCurrentRoute.mockReturnValue({ key: 'settings' });
  await opening;
  expect(rootNavigation.navigate).not.toHaveBeenCalled();
});
