import { type ReactElement, useState } from 'react';

import type { RoutePoint } from '@core/model';
import { StopsEditor } from '@features/planner';
import { Button, Dialog, Notice, Screen } from '@shared/components';
import { useAndroidBack } from '@shared/hooks';
import { t } from '@shared/i18n';
import { useIsOnline } from '@shared/network';

import { useSeen } from '../hooks/useSeen';
import type { RideView } from '../services/rideRunner.types';
import { useRide } from '../store/rideStore';

/** A track's end has no address, and its coordinates would tell the rider nothing. */
function namedDestinationOf({ pointsAhead }: RideView): RoutePoint {
  const destination = pointsAhead[pointsAhead.length - 1];
  return { ...destination, label: destination.label || t('ride.routeEnd') };
}

interface StopsPanelProps {
  onApply: (points: RoutePoint[]) => void;
  onClose: () => void;
}

export function StopsPanel({ onApply, onClose }: StopsPanelProps): ReactElement {
  const [edited, setEdited] = useState<RoutePoint[] | null>(null);
  // The place at opening, or every fix would start the address search again.
  const [searchNear] = useState(useRide.getState().view?.rider);
  const isOnline = useIsOnline();
  const stops = useSeen((view) => view.pointsAhead.slice(0, -1));
  const destination = useSeen(namedDestinationOf);
  const points = edited ?? [...stops, destination];
  const [isAsking, setAsking] = useState(false);
  const ask = (): void => setAsking(true);
  useAndroidBack(edited && ask);
  return (
    <Screen
      title={t('ride.changeStops')}
      onBack={edited ? ask : onClose}
      isRiding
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
      <StopsEditor points={points} onChange={setEdited} near={searchNear} />
      {isAsking ? (
        <Dialog
          title={t('ride.dropChangesQuestion')}
          actions={[{ label: t('ride.discard'), variant: 'danger', onPress: onClose }]}
          onDismiss={() => setAsking(false)}
        />
      ) : null}
    </Screen>
  );
}
