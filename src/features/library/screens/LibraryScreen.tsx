import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { RouteSummary } from '@core/model';
import { Button, EmptyState, IconButton, Screen, Text } from '@shared/components';
import { space } from '@shared/design';
import { t } from '@shared/i18n';
import { SavedList } from '@shared/savedList';
import { useSavedRoutes } from '@shared/storage';

import { RenameDialog } from '../components/RenameDialog';
import { SavedRouteItem } from '../components/SavedRouteItem';
import { deleteForGood, useDeletion } from '../store/deletionStore';
import { importFromPicker } from '../store/importStore';

const renderRoute = ({ item }: { item: RouteSummary }): ReactElement => <SavedRouteItem route={item} />;

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation();
  const saved = useSavedRoutes();
  const hiddenIds = useDeletion((state) => state.hiddenIds);
  const routes = useMemo(
    () => saved.summaries.filter(({ id }) => !hiddenIds.includes(id)),
    [saved.summaries, hiddenIds],
  );
  const isEmpty = saved.status === 'ready' && routes.length + saved.unreadableIds.length === 0;
  const importing = {
    icon: 'file-import-outline',
    label: t('library.importGpx'),
    onPress: importFromPicker,
  } as const;
  const discovering = {
    icon: 'compass-outline',
    label: t('library.discover'),
    onPress: () => navigation.navigate('Discover'),
  } as const;

  return (
    <Screen
      title={t('library.title')}
      scrolls={false}
      actions={
        isEmpty ? null : (
          <>
            <IconButton color="white" {...discovering} />
            <IconButton color="white" {...importing} />
          </>
        )
      }
    >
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
          <EmptyState
            icon="bookmark-multiple-outline"
            title={t('library.empty')}
            hint={t('library.emptyHint')}
          >
            <Button style={styles.button} {...importing} />
            <Button style={styles.button} variant="tonal" {...discovering} />
          </EmptyState>
        }
      />
      <RenameDialog />
    </Screen>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.xs, paddingBottom: space.md },
  button: { width: '100%', maxWidth: 320 },
});
