import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const { env } = process;

const config: ExpoConfig = {
  name: 'Bike Turn By Turn',
  slug: 'bike-turn-by-turn',
  scheme: 'biketbt',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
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
