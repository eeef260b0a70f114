import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Address, LatLon } from '@core/model';
import { openRouteLink } from '@features/planner';
import { AddressSearch } from '@features/search';
import { Button } from '@shared/components';
import { shadow, space, useHasLargeText } from '@shared/design';
import { t } from '@shared/i18n';

interface MapSearchProps {
  near: LatLon | null;
  onChoose: (address: Address) => void;
  /** The rest of what lies over the map. It gives way to results. */
  children: ReactNode;
}

export function MapSearch({ near, onChoose, children }: MapSearchProps): ReactElement {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const plan = (
    <Button
      icon={useHasLargeText() ? undefined : 'map-marker-path'}
      label={t('home.plan')}
      onPress={() => navigation.navigate('Planner')}
      style={styles.plan}
    />
  );
  return (
    <View style={[styles.layer, { paddingTop: top + space.sm }]}>
      <AddressSearch
        isFloating
        label={t('home.search')}
        near={near}
        onChoose={onChoose}
        onLink={(link) => void openRouteLink(link)}
        trailing={plan}
      >
        {children}
      </AddressSearch>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, padding: space.md, pointerEvents: 'box-none' },
  plan: { paddingHorizontal: space.md, ...shadow.floating },
});
