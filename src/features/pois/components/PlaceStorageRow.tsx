import { type ReactElement, useState } from 'react';

import { Dialog, IconButton, ListRow, showToast } from '@shared/components';
import { useLoad } from '@shared/hooks';
import { explain, megabytesText, t, withCause } from '@shared/i18n';

import { placeCache, usePlaceCacheRevision } from '../services/placeCache.repository';

export function PlaceStorageRow(): ReactElement {
  const { status, value: bytes, error } = useLoad(placeCache.sweep, usePlaceCacheRevision());
  const [isAsking, setIsAsking] = useState(false);

  const handleClear = (): void => {
    setIsAsking(false);
    placeCache
      .clear()
      .catch((cause) => showToast(withCause(t('pois.clearFailed'), cause), { isError: true }));
  };

  // Even a few places should not read as nothing.
  const size = bytes === undefined ? t('common.loading') : megabytesText(bytes && Math.max(bytes, 1e5));
  return (
    <>
      <ListRow
        icon="map-marker-multiple-outline"
        title={t('pois.cached')}
        description={status === 'failed' ? explain(error) : size}
        trailing={
          bytes === 0 ? null : (
            <IconButton icon="delete-outline" label={t('pois.clear')} onPress={() => setIsAsking(true)} />
          )
        }
      />
      {isAsking ? (
        <Dialog
          title={t('pois.clear')}
          message={t('pois.clearWarning')}
          actions={[{ label: t('pois.clearAction'), variant: 'danger', onPress: handleClear }]}
          onDismiss={() => setIsAsking(false)}
        />
      ) : null}
    </>
  );
}
