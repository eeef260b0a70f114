import { DEFAULT_SETTINGS } from '@core/model';

async function relaunch(stored) {
  jest.resetModules();
  const { keyValue } = require('@shared/storage/keyValue');
  if (stored) await keyValue.set('v1/settings', stored);
  return { keyValue, ...require('./preferencesStore') };
}

test('settings of format 1 open whole', async () => {
  const stored =
    '{"voice":false,"cueDistancesM":[800,300,40],"haptics":false,"units":"imperial","defaultProfile":"gravel","medals":true,"health":true}';
  const { loadPreferences, usePreferences } = await relaunch(stored);
  await loadPreferences();
  expect(usePreferences.getState()).toEqual(JSON.parse(stored));
});

test('one unreadable value costs only that value', async () => {
  const { loadPreferences, usePreferences } = await relaunch('{"units":"imperial","cueDistancesM":[5]}');
  await loadPreferences();
  expect(usePreferences.getState()).toEqual({ ...DEFAULT_SETTINGS, units: 'imperial' });
});

test('a change after a failed read keeps the stored settings', async () => {
  const { keyValue, loadPreferences, changePreferences } = await relaunch('{"units":"imperial"}');
  jest.spyOn(keyValue, 'get').mockRejectedValueOnce(new Error('locked'));
  await expect(loadPreferences()).rejects.toThrow('locked');
  await changePreferences({ voice: false });
  expect(JSON.parse(await keyValue.get('v1/settings'))).toMatchObject({ units: 'imperial', voice: false });
});
