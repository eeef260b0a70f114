import type { ReactElement } from 'react';

import { useMeasures } from '@features/preferences';
import { Dialog, FigureRow, Text } from '@shared/components';
import { clockText, dateText, durationText, t } from '@shared/i18n';

import { resumeRide, stopRide } from '../services/rideCommands.service';
import type { RideNotes } from '../types';

interface ResumeOfferProps {
  notes: RideNotes;
  canResume: boolean;
  onLater: () => void;
}

export function ResumeOffer({ notes, canResume, onLater }: ResumeOfferProps): ReactElement {
  const { distance } = useMeasures();
  const startedMs = notes.startedAtS * 1000;
  return (
    <Dialog
      title={t(notes.isSimulated ? 'ride.simulationInterrupted' : 'ride.interrupted')}
      dismissLabel={t('ride.later')}
      onDismiss={onLater}
      actions={[
        { label: t('ride.saveSoFar'), variant: canResume ? 'neutral' : 'riding', onPress: stopRide },
        ...(canResume
          ? [{ label: t('ride.resumeRide'), variant: 'riding', onPress: resumeRide } as const]
          : []),
      ]}
    >
      <Text color="textMuted">{`${notes.name}\n${dateText(startedMs)}, ${clockText(startedMs)}`}</Text>
      <FigureRow
        figures={[
          { label: t('common.distance'), value: distance(notes.distanceM) },
          { label: t('history.movingTime'), value: durationText(notes.movingTimeS) },
        ]}
      />
    </Dialog>
  );
}
