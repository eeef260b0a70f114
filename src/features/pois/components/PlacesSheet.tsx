import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Address, Route } from '@core/model';
import type { PlaceOnRoute } from '@core/places';
import { RowDivider, Sheet } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { CategoryChips } from './CategoryChips';
import { PlaceRow } from './PlaceRow';
import { PlacesStatus } from './PlacesStatus';
import { placeText } from '../config/categoryLooks';
import { usePlacesAhead } from '../hooks/usePlacesAhead';

/** Its share of the screen, so that a map can keep clear of it. */
export const PLACES_SHEET_PCT = 62;

interface PlacesSheetProps {
  route: Route;
  /** Read every few seconds, so that a fix does not redraw the list. */
  getProgressM?: () => number;
  isRiding?: boolean;
  /** `alongM` tells which pass the rider chose, where the route has several. */
  onAddVia: (place: Address, alongM: number) => void;
  onClose: () => void;
}

function PlaceList({
  route,
  getProgressM = () => 0,
  isRiding = false,
  onAddVia,
}: PlacesSheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const ahead = usePlacesAhead(route, getProgressM);
  const handleAdd = ({ poi, alongM }: PlaceOnRoute): void =>
    onAddVia({ lat: poi.lat, lon: poi.lon, label: placeText(poi) }, alongM);
  return (
    <BottomSheetFlatList
      focusable
      data={ahead.places}
      keyExtractor={({ poi, alongM }: PlaceOnRoute) => `${poi.id} ${alongM}`}
      renderItem={({ item }: { item: PlaceOnRoute }) => (
        <PlaceRow
          place={item}
          progressM={ahead.progressM}
          isRiding={isRiding}
          onPress={() => handleAdd(item)}
        />
      )}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={<PlacesStatus ahead={ahead} />}
      windowSize={5}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: bottom + space.lg }}
    />
  );
}

export function PlacesSheet(props: PlacesSheetProps): ReactElement {
  const { route, isRiding = false, onClose } = props;
  return (
    <Sheet title={t('pois.title')} onClose={onClose} heightPct={PLACES_SHEET_PCT} holdsList>
      <CategoryChips isLarge={isRiding} />
      {/* Progress counts anew on a new line, as after a reroute. */}
      <PlaceList key={`${route.id} ${route.distanceM}`} {...props} />
    </Sheet>
  );
}
