import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import type { CycleRouteListing } from '@core/discover';
import { Screen } from '@shared/components';
import type { RootStackParamList } from '@shared/config';
import { themedStyles } from '@shared/design';
import { useAndroidBack, useLoad } from '@shared/hooks';
import { t } from '@shared/i18n';

import { CycleRouteList } from '../components/CycleRouteList';
import { CycleRoutePanel } from '../components/CycleRoutePanel';
import { DiscoverMap } from '../components/DiscoverMap';
import { FollowButton } from '../components/FollowButton';
import { useCycleRouteSearch } from '../hooks/useCycleRouteSearch';
import { useStageChoice } from '../hooks/useStageChoice';
import { openCycleRoute } from '../services/discoveredRoute.service';
import { nameOf } from '../utils/listingTexts.utils';

type DiscoverScreenProps = NativeStackScreenProps<RootStackParamList, 'Discover'>;

export function DiscoverScreen({ navigation, route: { params } }: DiscoverScreenProps): ReactElement {
  const styles = useStyles();
  const search = useCycleRouteSearch(params?.around);
  const [listing, setListing] = useState<CycleRouteListing | null>(null);
  const open = useMemo(
    () => listing && ((signal: AbortSignal) => openCycleRoute(listing.id, signal)),
    [listing],
  );
  const opening = useLoad(open);
  const choice = useStageChoice(opening.value);
  const [closedId, setClosedId] = useState<CycleRouteListing['id']>();
  const close = (): void => {
    setClosedId(listing?.id);
    setListing(null);
  };
  useAndroidBack(listing ? close : null);

  return (
    <Screen
      title={t('discover.title')}
      scrolls={false}
      onBack={listing ? close : navigation.goBack}
      footer={listing && choice ? <FollowButton name={nameOf(listing)} choice={choice} /> : null}
    >
      <DiscoverMap search={search} isSearching={!listing} outline={opening.value?.outline} choice={choice} />
      <View style={styles.panel}>
        {listing ? (
          <CycleRoutePanel listing={listing} opening={opening} choice={choice} />
        ) : (
          <CycleRouteList search={search} closedId={closedId} onOpen={setListing} />
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  panel: { flex: 11, borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
}));
