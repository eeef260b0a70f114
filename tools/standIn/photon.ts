import { readFileSync } from 'node:fs';

import type { Address } from '@core/model';
import { indexByLabel } from '@features/search/services/matching.utils';

import type { Service, ServiceReply } from './service.types';
import { sharedPath } from '../sharedPath';

const PARAMETERS = ['q', 'limit', 'lang', 'lat', 'lon', 'zoom', 'location_bias_scale', 'bbox'];
const LANGUAGES = ['default', 'de', 'en', 'fr'];
const TYPES = { town: 'city', street: 'street', address: 'house' };

/** Its other fields, such as `street` and `city`, already have Photon's names. */
type Place = Address & { kind: keyof typeof TYPES };

let find: ((text: string) => Place[]) | undefined;

const refuse = (reason: object): ServiceReply => ({ status: 400, body: JSON.stringify(reason) });

export const photon: Service = ({ url: { searchParams: query } }) => {
  const unknown = [...query.keys()].find((name) => !PARAMETERS.includes(name));
  const text = query.get('q')?.trim();
  if (unknown) return refuse({ message: `Unknown query parameter '${unknown}'` });
  if (!text) return refuse({ message: 'q parameter is required' });
  if (!LANGUAGES.includes(query.get('lang') ?? 'default')) {
    return refuse({ lang: [{ message: 'Language is not supported' }] });
  }
  find ??= indexByLabel<Place>(JSON.parse(readFileSync(sharedPath('world/places.json'), 'utf8')).places);
  const features = find(text)
    .slice(0, Number(query.get('limit') ?? 15))
    .map(({ kind, label, lat, lon, ...fields }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat] },
      properties: { ...fields, type: TYPES[kind], country: 'Liechtenstein', countrycode: 'LI' },
    }));
  return { body: JSON.stringify({ type: 'FeatureCollection', features }) };
};
