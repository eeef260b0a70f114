import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Instruction, Route } from '@core/model';
import { useMeasures } from '@features/preferences';
import { instructionText, TurnIcon } from '@features/ride';
import { ListRow, Sheet } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';

import { showOnMap } from '../store/mapFocusStore';

interface TurnSheetProps {
  route: Route;
  onClose: () => void;
}

export function TurnSheet({ route, onClose }: TurnSheetProps): ReactElement {
  const measures = useMeasures();
  const { bottom } = useSafeAreaInsets();
  return (
    <Sheet title={t('routeReady.turns')} heightPct={56} holdsList onClose={onClose}>
      <BottomSheetFlatList
        data={route.instructions}
        windowSize={5}
        contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: bottom + space.lg }}
        renderItem={({ item }: { item: Instruction }) => (
          <ListRow
            leading={<TurnIcon instruction={item} size={32} color="accent" />}
            title={instructionText(item)}
            description={measures.distance(item.distanceFromStartM)}
            onPress={() => showOnMap(route.points[item.index])}
          />
        )}
      />
    </Sheet>
  );
}
