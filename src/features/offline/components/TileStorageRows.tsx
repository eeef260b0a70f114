import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { bytesOf } from '@core/offline';
import { Dialog, IconButton, ListRow, showToast } from '@shared/components';
import { megabytesText, t, withCause } from '@shared/i18n';

import { packDriver } from '../services/packDriver';
import { removeAllPacks } from '../services/packKeeper.service';
import { packsIn, usePacks } from '../store/packsStore';

export function TileStorageRows(): ReactElement {
  const count = usePacks((state) => packsIn(state).length);
  const downloadBytes = usePacks((state) => packsIn(state).reduce((sum, pack) => sum + bytesOf(pack), 0));
  const [cacheBytes, setCacheBytes] = useState<number | null>(null);
  const [isAsking, setIsAsking] = useState(false);

  const measure = useCallback((): void => {
    packDriver.browsingBytes(downloadBytes).then(setCacheBytes, () => setCacheBytes(null));
  }, [downloadBytes]);
  useFocusEffect(measure);

  const clear = (work: () => Promise<void>, doneText: string): void => {
    setIsAsking(false);
    work()
      .then(
        () => showToast(doneText),
        (error: unknown) => showToast(withCause(t('offline.couldNotClear'), error), { isError: true }),
      )
      .finally(measure);
  };

  return (
    <>
      <ListRow
        icon="download"
        title={t('offline.downloads')}
        description={
          count > 0
            ? t('offline.downloadsUse', { routes: count, size: megabytesText(downloadBytes) })
            : t('offline.noDownloads')
        }
        trailing={
          count > 0 ? (
            <IconButton
              icon="delete-outline"
              label={t('offline.clearDownloads')}
              onPress={() => setIsAsking(true)}
            />
          ) : null
        }
      />
      <ListRow
        icon="map-clock-outline"
        title={t('offline.cache')}
        description={cacheBytes === null ? undefined : megabytesText(cacheBytes)}
        trailing={
          <IconButton
            icon="delete-outline"
            label={t('offline.clearCache')}
            onPress={() => clear(packDriver.clearBrowsingCache, t('offline.cacheCleared'))}
          />
        }
      />
      {isAsking ? (
        <Dialog
          title={t('offline.clearTitle')}
          message={t('offline.clearMessage')}
          onDismiss={() => setIsAsking(false)}
          actions={[
            {
              label: t('common.delete'),
              variant: 'danger',
              onPress: () => clear(removeAllPacks, t('offline.downloadsCleared')),
            },
          ]}
        />
      ) : null}
    </>
  );
}
