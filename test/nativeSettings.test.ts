import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { APP_LINK } from '@features/liveStatus/services/actionLinks.utils';
import { lightPalette } from '@shared/design/palette';

let config, plist, entitlements, manifest, application, gradle;

const nameOf = (node) => node.$['android:name'];
const optionsOf = (plugin) => config.plugins.find((entry) => entry[0] === plugin)[1];
const permissions = () =>
  manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove').map(nameOf);
const filterData = () =>
  application.activity
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap(({ data = [] }) =>
      data.map(({ $ }) => `${$['android:scheme']} ${$['android:mimeType'] ?? ''}`.trim()),
    );

beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APP_ID: 'org.example.bike' } },
  );
  config = JSON.parse(json.toString());
  const { ios, android } = config._internal.modResults;
  ({ infoPlist: plist, entitlements } = ios);
  ({ manifest } = android.manifest);
  [application] = manifest.application;
  gradle = Object.fromEntries(android.gradleProperties.map(({ key, value }) => [key, value]));
});

describe('the generated iOS settings', () => {
  it('run location and audio in the background, and nothing else', () => {
    expect([...plist.UIBackgroundModes].sort()).toEqual(['audio', 'location']);
  });

  it('adopt scenes, without which a build with Xcode 27 stops at launch', () => {
    expect(plist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  it('claim HealthKit and the widgets’ group, but no push', () => {
    expect(entitlements).toEqual({
      'com.apple.developer.healthkit': true,
      'com.apple.security.application-groups': ['group.org.example.bike'],
    });
  });

  it('explain location, Health and the unused motion data, in English and in German', () => {
    // The development launcher's local-network text is stripped from release builds.
    const keys = Object.keys(plist).filter(
      (key) => /UsageDescription$/.test(key) && !/LocalNetwork/.test(key),
    );
    expect(keys.sort()).toEqual([
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(Object.keys(config.locales.de.ios).sort()).toEqual(keys);
    for (const key of keys) expect(plist[key]).toBe(config.locales.en.ios[key]);
  });

  it('offer a Live Activity, and widgets for the home and lock screens', () => {
    expect(plist.NSSupportsLiveActivities).toBe(true);
    expect(optionsOf('expo-widgets').widgets[0].ios.supportedFamilies).toEqual(
      expect.arrayContaining(['systemSmall', 'systemMedium', 'accessoryRectangular']),
    );
  });

  it('open GPX files, geo: links and the app’s own links', () => {
    const [declared] = plist.UTImportedTypeDeclarations;
    expect(declared.UTTypeTagSpecification['public.filename-extension']).toEqual(['gpx']);
    expect(plist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([declared.UTTypeIdentifier]);
    const links = plist.CFBundleURLTypes.flatMap((type) =>
      type.CFBundleURLSchemes.map((name) => `${name}://`),
    );
    expect(links).toEqual(expect.arrayContaining([APP_LINK, 'geo://']));
  });

  it('leave stored rides out of iCloud', () => {
    expect(plist.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  });
});

describe('the generated Android settings', () => {
  it('ask for these permissions and no others', () => {
    expect(
      permissions()
        .map((name) => name.replace('android.permission.', ''))
        .sort(),
    ).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'health.WRITE_DISTANCE',
      'health.WRITE_EXERCISE',
    ]);
  });

  it('keep libraries from merging in the microphone, the loudspeaker switch or push', () => {
    const removed = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    expect(removed).toEqual(
      expect.arrayContaining([
        'android.permission.RECORD_AUDIO',
        'android.permission.MODIFY_AUDIO_SETTINGS',
        'com.google.android.c2dm.permission.RECEIVE',
      ]),
    );
    expect(application.service.map(nameOf).join()).not.toMatch(/audio/i);
  });

  it('keep the screen, and with it the voice, through dark mode, a new text size and a Bluetooth remote', () => {
    expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['uiMode', 'fontScale', 'keyboard', 'navigation']),
    );
  });

  it('raise the storage cap, allow Health Connect and refuse cloud backup', () => {
    expect(gradle).toMatchObject({ AsyncStorage_db_size_in_MB: '500', 'android.minSdkVersion': '26' });
    expect(application['activity-alias'].map(nameOf)).toContain('ViewPermissionUsageActivity');
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('open GPX files, geo: links and the app’s own links', () => {
    expect(filterData()).toEqual(
      expect.arrayContaining([
        'content application/gpx+xml',
        'content application/octet-stream',
        'geo',
        'biketbt',
      ]),
    );
  });
});

it('declares each system’s widget under the name that the app updates', () => {
  const source = (system) =>
    readFileSync(`src/features/liveStatus/services/surfaces.service.${system}.ts`, 'utf8');
  expect(source('ios')).toContain(`'${optionsOf('expo-widgets').widgets[0].name}'`);
  expect(source('android')).toContain(`'${nameOf(application.receiver[0]).replace('.widget.', '')}'`);
});

it('paints the icon and the splash screen in the palette’s green', () => {
  expect(config.android.adaptiveIcon.backgroundColor).toBe(lightPalette.primary);
  expect(optionsOf('expo-splash-screen').backgroundColor).toBe(lightPalette.primary);
});
