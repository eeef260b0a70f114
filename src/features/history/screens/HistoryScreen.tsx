import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { Button, EmptyState, Screen } from '@shared/components';
import { t } from '@shared/i18n';
import { SavedList } from '@shared/savedList';
import { savedRides, useSavedRides } from '@shared/storage';

import { MonthHeading } from '../components/MonthHeading';
import { RideItem } from '../components/RideItem';
import { isMonth, withMonths } from '../services/months.utils';

export function HistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const saved = useSavedRides();
  const rows = useMemo(() => withMonths(saved.summaries), [saved.summaries]);
  return (
    <Screen title={t('history.title')} scrolls={false}>
      <SavedList
        saved={saved}
        rows={rows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => (isMonth(row) ? 'month' : 'ride')}
        renderItem={({ item }) => (isMonth(item) ? <MonthHeading month={item} /> : <RideItem ride={item} />)}
        failureText={t('history.couldNotList')}
        onDeleteUnreadable={savedRides.remove}
        empty={
          <EmptyState icon="history" title={t('history.empty')} hint={t('history.emptyHint')}>
            <Button
              variant="tonal"
              icon="map-outline"
              label={t('history.toMap')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
