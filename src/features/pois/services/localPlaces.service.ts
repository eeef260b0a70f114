import sample from '@assets/local/places.json';
import type { PoiSource } from '@shared/ports';

import { createOverpassPlaces } from './overpassPlaces.service';

const everywhere = createOverpassPlaces(async () => sample.elements);

/** A few places of each category in Liechtenstein. */
export const localPlaces: PoiSource = {
  fetch: async (bbox, categories) => {
    const [west, south, east, north] = bbox;
    const pois = await everywhere.fetch(bbox, categories);
    return pois.filter(({ lat, lon }) => lat >= south && lat <= north && lon >= west && lon <= east);
  },
};
