import type { ReactElement } from 'react';

import type { RoutePoint } from '@core/model';
import { Tile, Wrap } from '@shared/components';
import { useAndroidBack } from '@shared/hooks';
import { t } from '@shared/i18n';

import { MapCard } from './MapCard';

const CHOICES = [
  ['start', 'bike'],
  ['stop', 'map-marker-plus-outline'],
  ['destination', 'flag-checkered'],
] as const;

interface DroppedPinCardProps {
  label: string;
  onChoose: (kind: RoutePoint['kind']) => void;
  onClose: () => void;
}

export function DroppedPinCard({ label, onChoose, onClose }: DroppedPinCardProps): ReactElement {
  useAndroidBack(onClose);
  return (
    <MapCard title={label} close={{ label: t('common.close'), onPress: onClose }}>
      <Wrap>
        {CHOICES.map(([kind, icon]) => (
          <Tile key={kind} icon={icon} label={t(`home.pin.${kind}`)} onPress={() => onChoose(kind)} />
        ))}
      </Wrap>
    </MapCard>
  );
}
