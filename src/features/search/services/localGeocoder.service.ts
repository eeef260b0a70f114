import type { Geocoder } from '@shared/ports';

import { indexByLabel } from './matching.utils';

// Places in Liechtenstein, © OpenStreetMap contributors (ODbL).
const find = indexByLabel([
  { label: 'Vaduz, Liechtenstein', lat: 47.139286, lon: 9.522796 },
  { label: 'Schaan, Liechtenstein', lat: 47.16634, lon: 9.510312 },
  { label: 'Triesen, Liechtenstein', lat: 47.106994, lon: 9.527488 },
  { label: 'Balzers, Liechtenstein', lat: 47.068882, lon: 9.506159 },
  { label: 'Eschen, Liechtenstein', lat: 47.212627, lon: 9.52332 },
  { label: 'Mauren, Liechtenstein', lat: 47.219651, lon: 9.541806 },
  { label: 'Ruggell, Liechtenstein', lat: 47.239758, lon: 9.526287 },
  { label: 'Planken, Liechtenstein', lat: 47.185885, lon: 9.545221 },
  { label: 'Triesenberg, Liechtenstein', lat: 47.118618, lon: 9.543366 },
  { label: 'Malbun, Triesenberg, Liechtenstein', lat: 47.102619, lon: 9.608307 },
  { label: 'Dorfstrasse 24, Triesen, Liechtenstein', lat: 47.107692, lon: 9.526155 },
  { label: 'Weiherring 10, 9493 Mauren, Liechtenstein', lat: 47.218484, lon: 9.542506 },
  { label: 'Städtle 23, 9490 Vaduz, Liechtenstein', lat: 47.140014, lon: 9.522819 },
  { label: 'Landstrasse 19, 9494 Schaan, Liechtenstein', lat: 47.166228, lon: 9.509482 },
]);

export const localGeocoder: Geocoder = { search: async (text) => find(text) };
