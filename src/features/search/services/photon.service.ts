import { z } from 'zod';

import { distanceBetween } from '@core/geometry';
import type { Address } from '@core/model';
import { requestJson, withQuery } from '@shared/api';
import { language } from '@shared/i18n';
import type { Geocoder } from '@shared/ports';

const TIMEOUT_S = 10;
const LIMIT = 8;
/** A street comes back once for each of its pieces. */
const SAME_PLACE_M = 2000;
const NUMBER_FIRST = ['US', 'CA', 'GB', 'IE', 'FR', 'LU', 'AU', 'NZ', 'ZA'];

const word = z.string().optional().catch(undefined);

const featureSchema = z.object({
  geometry: z.object({
    coordinates: z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.unknown()),
  }),
  properties: z.object({
    name: word,
    housenumber: word,
    street: word,
    postcode: word,
    district: word,
    city: word,
    county: word,
    state: word,
    country: word,
    countrycode: word,
  }),
});

// One unreadable entry does not cost the rider the others.
const replySchema = z.object({ features: z.array(featureSchema.nullable().catch(null)) });

function addressOf({ geometry, properties }: z.infer<typeof featureSchema>): Address {
  const { name, housenumber, street, postcode, district, city, county, state, country, countrycode } =
    properties;
  const join = (...words: (string | undefined)[]): string => words.filter(Boolean).join(' ');
  const house = NUMBER_FIRST.includes(countrycode ?? '')
    ? join(housenumber, street)
    : join(street, housenumber);
  const town = city ?? district;
  const area =
    town && town !== name ? join(postcode?.includes(';') ? '' : postcode, town) : (state ?? county);
  const [lon, lat] = geometry.coordinates;
  return { label: [...new Set([name, house, area, country])].filter(Boolean).join(', '), lat, lon };
}

const isSamePlace = (one: Address, other: Address): boolean =>
  one.label === other.label && distanceBetween(one, other) < SAME_PLACE_M;

export const createPhoton = (url: string): Geocoder => ({
  async search(text, { near, signal } = {}) {
    if (!text.trim()) return [];
    // Rounded to about a kilometre: enough for ranking, and the rider's position stays on the phone.
    const bias = near && { lat: near.lat.toFixed(2), lon: near.lon.toFixed(2) };
    const query = { q: text.trim(), limit: String(LIMIT), lang: language(), ...bias };
    const { features } = await requestJson(
      { url: withQuery(url, query), timeoutS: TIMEOUT_S, signal },
      replySchema,
    );
    return features
      .flatMap((feature) => (feature ? addressOf(feature) : []))
      .filter(
        (address, index, all) =>
          address.label && all.findIndex((other) => isSamePlace(address, other)) === index,
      );
  },
});
