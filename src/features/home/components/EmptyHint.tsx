import type { ReactElement } from 'react';

import { importFromPicker } from '@features/library';
import { Tile, Wrap } from '@shared/components';
import { t } from '@shared/i18n';

import { MapCard } from './MapCard';
import { rideDemo } from '../services/demo.service';

interface EmptyHintProps {
  onDiscover: () => void;
}

export function EmptyHint({ onDiscover }: EmptyHintProps): ReactElement {
  return (
    <MapCard title={t('home.emptyHint')}>
      <Wrap>
        <Tile
          icon="file-import-outline"
          label={t('home.importGpx')}
          onPress={() => void importFromPicker()}
        />
        <Tile icon="compass-outline" label={t('home.discover')} onPress={onDiscover} />
        <Tile icon="play-circle-outline" label={t('home.demo')} onPress={() => void rideDemo()} />
      </Wrap>
    </MapCard>
  );
}
