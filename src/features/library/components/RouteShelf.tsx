import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RouteSummary } from '@core/model';
import { Button, EmptyState, Text } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';
import { SavedList } from '@shared/savedList';

import { SavedRouteItem } from './SavedRouteItem';
import { useShelf } from '../hooks/useShelf';
import { useWaysToAdd } from '../hooks/useWaysToAdd';
import { deleteForGood } from '../store/deletionStore';

const renderRoute = ({ item }: { item: RouteSummary }): ReactElement => <SavedRouteItem route={item} />;

export function RouteShelf(): ReactElement {
  const { importing, discovering } = useWaysToAdd();
  const { saved, routes } = useShelf();
  return (
    <SavedList
      saved={saved}
      rows={routes}
      keyExtractor={({ id }) => id}
      renderItem={renderRoute}
      failureText={t('library.couldNotList')}
      onDeleteUnreadable={deleteForGood}
      header={
        <Text variant="label" color="textMuted" style={styles.count}>
          {t('library.count', { count: routes.length })}
        </Text>
      }
      empty={
        <EmptyState icon="bookmark-multiple-outline" title={t('library.empty')} hint={t('library.emptyHint')}>
          <Button style={styles.button} {...importing} />
          <Button style={styles.button} variant="tonal" {...discovering} />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.xs, paddingBottom: space.md },
  button: { width: '100%', maxWidth: 320 },
});
