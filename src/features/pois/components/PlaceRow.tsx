import type { ReactElement } from 'react';

import type { PlaceOnRoute } from '@core/places';
import { useMeasures } from '@features/preferences';
import { Icon, ListRow } from '@shared/components';
import { t } from '@shared/i18n';

import { CategoryTile } from './CategoryTile';
import { categoryText, placeText } from '../config/categoryLooks';

interface PlaceRowProps {
  place: PlaceOnRoute;
  progressM: number;
  isRiding: boolean;
  onPress: () => void;
}

export function PlaceRow({ place, progressM, isRiding, onPress }: PlaceRowProps): ReactElement {
  const { distance } = useMeasures();
  const { poi, alongM, offM } = place;
  const facts = [
    t(isRiding ? 'pois.ahead' : 'pois.along', { distance: distance(alongM - progressM) }),
    t('pois.off', { distance: distance(offM) }),
    poi.name && categoryText(poi.category),
  ];
  return (
    <ListRow
      title={placeText(poi)}
      description={facts.filter(Boolean).join(' · ')}
      leading={<CategoryTile category={poi.category} />}
      trailing={<Icon name="map-marker-plus-outline" color="accent" />}
      onPress={onPress}
    />
  );
}
