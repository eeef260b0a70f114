import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type CycleRouteListing, MAX_AREA_REACH_M } from '@core/discover';
import { useMeasures } from '@features/preferences';
import { Busy, EmptyState, Icon, ListRow, Notice, RowDivider } from '@shared/components';
import { type PaletteColor, space } from '@shared/design';
import { explain, t, withCause } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

import type { CycleRouteSearch } from '../hooks/useCycleRouteSearch';
import { factsOf, nameOf } from '../utils/listingTexts.utils';

const LEVEL_COLORS: Record<string, PaletteColor> = { icn: 'accent', ncn: 'danger', rcn: 'primary' };

interface SearchStatusProps {
  search: CycleRouteSearch;
}

function SearchStatus({ search: { locating, results, isAreaCut } }: SearchStatusProps): ReactElement | null {
  const { distance } = useMeasures();
  const isOnline = useIsOnline();
  if (!isOnline) return <Notice tone="caution" icon="cloud-off-outline" text={t('discover.offline')} />;
  if (locating.status === 'failed')
    return <Notice text={`${explain(locating.error)} ${t('discover.chooseArea')}`} />;
  if (results.status === 'failed') {
    const text = withCause(t('discover.searchFailed'), results.error);
    return <Notice tone="error" text={text} action={{ label: t('common.retry'), onPress: results.reload }} />;
  }
  if (!results.value) return <Busy text={t('discover.searching')} />;
  if (isAreaCut) return <Notice text={t('discover.areaCut', { distance: distance(2 * MAX_AREA_REACH_M) })} />;
  return results.value.length > 0 ? null : (
    <EmptyState icon="map-search-outline" title={t('discover.none')} hint={t('discover.noneHint')} />
  );
}

interface CycleRouteListProps extends SearchStatusProps {
  /** The route that the rider comes back from. The list opens there, not at its top. */
  closedId?: CycleRouteListing['id'];
  onOpen: (listing: CycleRouteListing) => void;
}

export function CycleRouteList({ search, closedId, onOpen }: CycleRouteListProps): ReactElement {
  const { distance } = useMeasures();
  const { bottom } = useSafeAreaInsets();
  const listings = search.results.value ?? [];
  const [rowBefore] = useState(() => listings.findIndex(({ id }) => id === closedId) - 1);
  return (
    <FlashList
      tabIndex={0}
      data={listings}
      initialScrollIndex={rowBefore > 0 ? rowBefore : undefined}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => (
        <ListRow
          icon="sign-direction"
          iconColor={LEVEL_COLORS[item.network ?? '']}
          title={nameOf(item)}
          description={factsOf(item, item.lengthM ? distance(item.lengthM) : undefined)}
          trailing={<Icon name="chevron-right" color="textMuted" />}
          onPress={() => onOpen(item)}
        />
      )}
      ItemSeparatorComponent={RowDivider}
      ListHeaderComponent={
        <View style={styles.status}>
          <SearchStatus search={search} />
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: bottom + space.md }}
    />
  );
}

const styles = StyleSheet.create({ status: { paddingTop: space.sm } });
