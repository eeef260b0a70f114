import type { PoiCategory } from '@core/model';

export type Tags = Readonly<Record<string, string | undefined>>;

interface CategoryRule {
  /** A place needs every tag of one of these. */
  anyOf: Tags[];
  unless?: Tags;
}

const oneOf = (key: string, ...values: string[]): Tags[] => values.map((value) => ({ [key]: value }));

const drinkable = (tags: Tags): Tags => ({ ...tags, drinking_water: 'yes' });

/** OpenStreetMap's tags for each category. Both the query and the reading of its reply come from here. */
export const CATEGORY_RULES: Record<PoiCategory, CategoryRule> = {
  water: {
    anyOf: [
      ...oneOf('amenity', 'drinking_water', 'water_point'),
      ...oneOf('man_made', 'water_tap', 'water_well').map(drinkable),
      drinkable({ amenity: 'fountain' }),
      drinkable({ natural: 'spring' }),
    ],
    unless: { drinking_water: 'no' },
  },
  fountain: { anyOf: oneOf('amenity', 'fountain') },
  toilets: { anyOf: oneOf('amenity', 'toilets') },
  bakery: { anyOf: oneOf('shop', 'bakery') },
  restaurant: { anyOf: oneOf('amenity', 'restaurant', 'fast_food', 'biergarten') },
  cafe: { anyOf: oneOf('amenity', 'cafe') },
  supermarket: { anyOf: oneOf('shop', 'supermarket', 'convenience') },
  bikePump: {
    anyOf: [{ amenity: 'compressed_air' }, { 'service:bicycle:pump': 'yes' }],
    unless: { bicycle: 'no' },
  },
  bikeShop: { anyOf: oneOf('shop', 'bicycle') },
  repairStation: { anyOf: oneOf('amenity', 'bicycle_repair_station') },
  petrolStation: { anyOf: oneOf('amenity', 'fuel') },
  hut: { anyOf: oneOf('tourism', 'alpine_hut', 'wilderness_hut') },
  hotel: { anyOf: oneOf('tourism', 'hotel', 'guest_house', 'hostel', 'motel') },
  picnicSpot: { anyOf: [{ tourism: 'picnic_site' }, { leisure: 'picnic_table' }] },
  shelter: { anyOf: oneOf('amenity', 'shelter'), unless: { shelter_type: 'public_transport' } },
  // Not `leisure=swimming_pool`: most of those are in gardens, and few say so.
  swimmingSpot: {
    anyOf: [
      ...oneOf('leisure', 'bathing_place', 'swimming_area', 'water_park'),
      { leisure: 'sports_centre', sport: 'swimming' },
    ],
  },
  atm: { anyOf: [{ amenity: 'atm' }, { amenity: 'bank', atm: 'yes' }] },
  pharmacy: { anyOf: oneOf('amenity', 'pharmacy') },
  hospital: { anyOf: oneOf('amenity', 'hospital') },
  defibrillator: { anyOf: oneOf('emergency', 'defibrillator') },
  bench: { anyOf: oneOf('amenity', 'bench') },
};

export function hasTags(tags: Tags, wanted: Tags): boolean {
  for (const key in wanted) if (tags[key] !== wanted[key]) return false;
  return true;
}

/** Whether these tags describe a place of the category that a passing rider may use. */
export function isOpenPlaceOf(category: PoiCategory, tags: Tags): boolean {
  const { anyOf, unless } = CATEGORY_RULES[category];
  if (tags.access === 'private' || tags.access === 'no') return false;
  return anyOf.some((wanted) => hasTags(tags, wanted)) && !(unless && hasTags(tags, unless));
}
