import type { ReactElement } from 'react';

import type { MedalPlace } from '@core/model';
import { Card, Icon, ListRow } from '@shared/components';
import { t } from '@shared/i18n';

import { CategoryTile } from './CategoryTile';
import { categoryText, placeText } from '../config/categoryLooks';

interface MedalListProps {
  places: readonly MedalPlace[];
}

/** A card, or nothing for a ride without medals. */
export function MedalList({ places }: MedalListProps): ReactElement | null {
  if (places.length === 0) return null;
  return (
    <Card title={t('pois.medals')}>
      {places.map((place) => (
        <ListRow
          key={place.id}
          title={placeText(place)}
          description={place.name && categoryText(place.category)}
          leading={<CategoryTile category={place.category} />}
          trailing={<Icon name="medal" color="primary" />}
        />
      ))}
    </Card>
  );
}
