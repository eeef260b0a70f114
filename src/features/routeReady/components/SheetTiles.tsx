import { memo, type ReactElement } from 'react';

import { Tile } from '@shared/components';
import { t } from '@shared/i18n';

import { openSheet } from '../store/routeSheetStore';

export const SheetTiles = memo(function SheetTiles(): ReactElement {
  return (
    <>
      <Tile
        isRaised
        icon="map-marker-radius-outline"
        label={t('routeReady.places')}
        onPress={() => openSheet('places')}
      />
      <Tile isRaised icon="directions" label={t('routeReady.turns')} onPress={() => openSheet('turns')} />
    </>
  );
});
