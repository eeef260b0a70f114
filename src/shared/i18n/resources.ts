import * as common from './locales/common';
import * as discover from './locales/discover';
import * as elevation from './locales/elevation';
import * as gpx from './locales/gpx';
import * as guidance from './locales/guidance';
import * as history from './locales/history';
import * as home from './locales/home';
import * as library from './locales/library';
import * as liveStatus from './locales/liveStatus';
import * as location from './locales/location';
import * as map from './locales/map';
import * as offline from './locales/offline';
import * as planner from './locales/planner';
import * as pois from './locales/pois';
import * as problem from './locales/problem';
import * as ride from './locales/ride';
import * as routeReady from './locales/routeReady';
import * as routing from './locales/routing';
import * as search from './locales/search';
import * as settings from './locales/settings';
import * as storage from './locales/storage';
import * as weather from './locales/weather';

const areas = {
  common,
  discover,
  elevation,
  gpx,
  guidance,
  history,
  home,
  library,
  liveStatus,
  location,
  map,
  offline,
  planner,
  pois,
  problem,
  ride,
  routeReady,
  routing,
  search,
  settings,
  storage,
  weather,
};

export type Language = 'en' | 'de';

export type Texts = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

export const textsIn = (language: Language): Texts =>
  Object.fromEntries(Object.entries(areas).map(([area, texts]) => [area, texts[language]])) as Texts;
