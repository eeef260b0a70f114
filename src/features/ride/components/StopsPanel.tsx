import { type ReactElement, useState } from 'react';

import type { LatLon, RoutePoint } from '@core/model';
import { StopsEditor } from '@features/planner';
import { Button, Notice, Screen } from '@shared/components';
import { t } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

interface StopsPanelProps {
  pointsAhead: RoutePoint[];
  near?: LatLon;
  onApply: (points: RoutePoint[]) => void;
  onClose: () => void;
}

export function StopsPanel({ pointsAhead, near, onApply, onClose }: StopsPanelProps): ReactElement {
  const [edited, setEdited] = useState<RoutePoint[] | null>(null);
  // The place at opening, or every fix would start the address search again.
  const [searchNear] = useState(near);
  const isOnline = useIsOnline();
  const points = edited ?? pointsAhead;
  return (
    <Screen
      title={t('ride.changeStops')}
      onBack={onClose}
      footer={
        <Button
          label={t('ride.updateRoute')}
          variant="riding"
          isLarge
          isDisabled={!isOnline || !edited?.length}
          onPress={() => onApply(points)}
        />
      }
    >
      {isOnline ? null : (
        <Notice tone="caution" icon="cloud-off-outline" text={t('guidance.needsConnection')} />
      )}
      <StopsEditor points={points} onChange={setEdited} near={searchNear} isLarge />
    </Screen>
  );
}
