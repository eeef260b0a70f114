import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { boundsOf } from '@core/geometry';
import type { Route } from '@core/model';
import { useWhereabouts } from '@features/location';
import { type MapCamera, MapCanvas, type MapView } from '@features/map';
import { Button, IconButton } from '@shared/components';
import { shadow, space } from '@shared/design';
import { t } from '@shared/i18n';

import type { CycleRouteSearch } from '../hooks/useCycleRouteSearch';
import type { StageChoice } from '../hooks/useStageChoice';

interface DiscoverMapProps {
  search: CycleRouteSearch;
  /** False while one route is open. */
  isSearching: boolean;
  outline?: Route;
  choice: StageChoice | null;
}

export function DiscoverMap({ search, isSearching, outline, choice }: DiscoverMapProps): ReactElement {
  const rider = useWhereabouts(({ fix }) => fix);
  const [view, setView] = useState<MapView | null>(null);
  const { area, isOwnView } = search;
  const path = choice?.stage.path;

  const camera = useMemo((): MapCamera | null => {
    const bounds = outline ? boundsOf(outline.points) : !isOwnView && area;
    return bounds ? { kind: 'fit', bounds } : null;
  }, [outline, area, isOwnView]);
  const stage = useMemo(() => outline && path && { ...outline, ...path }, [outline, path]);
  const isStage = outline && choice && !choice.isWhole;

  return (
    <View style={styles.frame}>
      <MapCanvas
        camera={camera}
        route={stage}
        otherRoutes={isStage ? [outline] : []}
        rider={rider && { lat: rider.lat, lon: rider.lon }}
        onPress={isStage ? choice.moveNearerEnd : undefined}
        onViewChange={setView}
      />
      {isSearching ? (
        <View style={styles.controls}>
          <Button
            icon="magnify"
            label={t('discover.searchArea')}
            isDisabled={!view}
            onPress={() => view && search.searchView(view)}
            style={styles.search}
          />
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            label={t('discover.nearMe')}
            onPress={search.searchNearRider}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 9 },
  controls: {
    position: 'absolute',
    top: space.sm,
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  search: { flexShrink: 1, ...shadow.floating },
});
