import type { MedalPlace, PoiCategory } from '@core/model';
import type { IconName } from '@shared/components';
import type { PaletteColor } from '@shared/design';
import { t } from '@shared/i18n';

export const CATEGORY_LOOKS: Record<PoiCategory, { icon: IconName; color: PaletteColor }> = {
  water: { icon: 'water', color: 'placeServices' },
  fountain: { icon: 'fountain', color: 'placeServices' },
  toilets: { icon: 'human-male-female', color: 'placeServices' },
  bakery: { icon: 'baguette', color: 'placeFood' },
  restaurant: { icon: 'silverware-fork-knife', color: 'placeFood' },
  cafe: { icon: 'coffee', color: 'placeFood' },
  supermarket: { icon: 'cart', color: 'placeFood' },
  bikePump: { icon: 'tire', color: 'placeBike' },
  bikeShop: { icon: 'bicycle', color: 'placeBike' },
  repairStation: { icon: 'wrench', color: 'placeBike' },
  petrolStation: { icon: 'gas-station', color: 'placeServices' },
  hut: { icon: 'home-roof', color: 'placeRest' },
  hotel: { icon: 'bed', color: 'placeRest' },
  picnicSpot: { icon: 'table-picnic', color: 'placeRest' },
  shelter: { icon: 'umbrella', color: 'placeRest' },
  swimmingSpot: { icon: 'swim', color: 'placeRest' },
  atm: { icon: 'cash', color: 'placeServices' },
  pharmacy: { icon: 'pill', color: 'placeEmergency' },
  hospital: { icon: 'hospital-box', color: 'placeEmergency' },
  defibrillator: { icon: 'heart-flash', color: 'placeEmergency' },
  bench: { icon: 'bench-back', color: 'placeRest' },
};

export const categoryText = (category: PoiCategory): string => t(`pois.category.${category}`);

/** Many places have no name. */
export const placeText = ({ name, category }: MedalPlace): string => name ?? categoryText(category);

export const medalText = (place: MedalPlace): string => t('pois.medalEarned', { name: placeText(place) });
