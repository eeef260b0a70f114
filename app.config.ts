import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const { env } = process;

const NAME = 'Bike Turn By Turn';
/** A store or signing team needs an id of its own. */
const APP_ID = env.APP_ID || 'org.biketurnbyturn.app';
const GREEN = '#2E7D32';
const MARK = './assets/icons/mark.png';
const GPX_TYPE = 'com.topografix.gpx';

const USAGE = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Your location shows you on the map and guides you along your route.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'With “Always”, guidance and recording go on while the phone is locked. Your location is used that way only during a ride.',
    NSHealthUpdateUsageDescription: 'Rides that you choose are saved to Health as cycling workouts.',
    NSHealthShareUsageDescription:
      'The app reads nothing from Health. It only saves the rides that you choose.',
    NSMotionUsageDescription: 'The app does not use your motion and fitness data.',
  },
  de: {
    NSLocationWhenInUseUsageDescription:
      'Dein Standort zeigt dich auf der Karte und führt dich auf deiner Route.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Mit „Immer“ laufen Navigation und Aufzeichnung bei gesperrtem Gerät weiter. Dein Standort wird dafür nur während einer Fahrt verwendet.',
    NSHealthUpdateUsageDescription:
      'Fahrten, die du auswählst, werden in Health als Radtraining gespeichert.',
    NSHealthShareUsageDescription:
      'Die App liest nichts aus Health. Sie speichert nur Fahrten, die du auswählst.',
    NSMotionUsageDescription: 'Die App verwendet deine Bewegungs- und Fitnessdaten nicht.',
  },
};

const WIDGET = { name: 'RideWidget', description: 'The next turn, distance left and arrival time.' };

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    ...USAGE.en,
    // For cues while locked. Set here, because expo-audio's own switch also adds an Android media service.
    UIBackgroundModes: ['audio'],
    // The system copies an opened file into the app, so reading it needs no further right.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'GPX',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [GPX_TYPE],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: GPX_TYPE,
        UTTypeDescription: 'GPX',
        UTTypeConformsTo: ['public.xml'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['gpx'],
          'public.mime-type': ['application/gpx+xml'],
        },
      },
    ],
  },
  scheme: 'geo',
};

type IntentFilter = NonNullable<NonNullable<ExpoConfig['android']>['intentFilters']>[number];

const opens = (data: { scheme: string; mimeType?: string }[]): IntentFilter => ({
  action: 'VIEW',
  category: ['DEFAULT', 'BROWSABLE'],
  data,
});

const android: ExpoConfig['android'] = {
  package: APP_ID,
  adaptiveIcon: {
    foregroundImage: './assets/icons/adaptive.png',
    monochromeImage: './assets/icons/adaptive.png',
    backgroundColor: GREEN,
  },
  allowBackup: false,
  permissions: [
    // Each background fix is a persisted job, and without this the first one crashes the app.
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.VIBRATE',
    'android.permission.health.WRITE_EXERCISE',
    'android.permission.health.WRITE_DISTANCE',
  ],
  // Brought along by the template and by libraries, and never used.
  blockedPermissions: [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.RECORD_AUDIO',
    // With it, expo-audio would switch the rider's calls to the loudspeaker.
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  intentFilters: [
    // Mail programs and file managers label GPX in all these ways, and their addresses hide the file's name.
    opens(
      [
        'application/gpx+xml',
        'application/gpx',
        'application/octet-stream',
        'application/xml',
        'text/xml',
      ].map((mimeType) => ({ scheme: 'content', mimeType })),
    ),
    opens([{ scheme: 'geo' }]),
  ],
};

const plugins: ExpoConfig['plugins'] = [
  './plugins/withoutPush',
  ['./plugins/withStorageCap', { megabytes: 500 }],
  './plugins/withLastingScreen',
  [
    'expo-build-properties',
    {
      // Health Connect needs Android 8.
      android: { minSdkVersion: 26 },
      // Built with Xcode 27 and no scenes, the app stops at launch. docs/first-ride.md says what scenes cost.
      ios: { enableSceneSupport: env.IOS_SCENES !== '0' },
    },
  ],
  ['expo-splash-screen', { image: MARK, imageWidth: 120, backgroundColor: GREEN }],
  ['expo-localization', { supportedLocales: Object.keys(USAGE) }],
  ['expo-dev-client', { addGeneratedScheme: false }],
  '@maplibre/maplibre-react-native',
  [
    'expo-location',
    {
      isIosBackgroundLocationEnabled: true,
      isAndroidBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: MARK,
      locationAlwaysPermission: false,
      // Never shown, but the library links Core Motion, and Apple refuses such an upload without a text.
      motionUsagePermission: USAGE.en.NSMotionUsageDescription,
    },
  ],
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  ['expo-notifications', { icon: MARK }],
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APP_ID}.widgets`,
      groupIdentifier: `group.${APP_ID}`,
      widgets: [
        {
          ...WIDGET,
          displayName: NAME,
          ios: {
            supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular', 'accessoryCircular'],
          },
        },
      ],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          ...WIDGET,
          label: NAME,
          minWidth: '250dp',
          minHeight: '110dp',
          targetCellWidth: 4,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
        },
      ],
    },
  ],
  ['@kingstinct/react-native-healthkit', { background: false }],
  'react-native-health-connect',
];

const config: ExpoConfig = {
  name: NAME,
  slug: 'bike-turn-by-turn',
  scheme: 'biketbt',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Android tints its text cursor and selection with it.
  primaryColor: GREEN,
  icon: './assets/icons/icon.png',
  locales: { en: { ios: USAGE.en }, de: { ios: USAGE.de } },
  ios,
  android,
  plugins,
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  extra: {
    services: {
      routing: env.EXPO_PUBLIC_ROUTING_URL || 'https://brouter.de/brouter',
      mapStyle: env.EXPO_PUBLIC_MAP_STYLE_URL || 'https://tiles.openfreemap.org/styles/liberty',
      search: env.EXPO_PUBLIC_SEARCH_URL || 'https://photon.komoot.io/api',
      overpass: env.EXPO_PUBLIC_OVERPASS_URL || 'https://overpass-api.de/api/interpreter',
      forecast: env.EXPO_PUBLIC_FORECAST_URL || 'https://api.open-meteo.com/v1/forecast',
    },
    usesLocalServices: env.EXPO_PUBLIC_LOCAL_SERVICES === '1',
  },
};

export default config;
