import type { ReactElement } from 'react';

import { NextClimb } from '@features/elevation';
import { Button, Card } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { BikeComputer } from './BikeComputer';
import { SimulationControls } from './SimulationControls';
import { currentSession } from '../services/currentRide.service';
import { stopRide } from '../services/rideCommands.service';
import type { RideView } from '../services/rideRunner.types';
import { arrivalMsOf, isPausedByHand } from '../services/sign.utils';
import { useRide } from '../store/rideStore';

interface DashboardProps {
  view: RideView;
}

function MainControl({ view }: DashboardProps): ReactElement | null {
  const rate = useRide((ride) => ride.simulationRate);
  if (isPausedByHand(view)) {
    const resume = (): void => void currentSession()?.runner.resume();
    return <Button label={t('ride.resume')} icon="play" variant="riding" isLarge onPress={resume} />;
  }
  if (view.hasArrived) {
    return <Button label={t('ride.finish')} icon="check" variant="riding" isLarge onPress={stopRide} />;
  }
  return rate ? <SimulationControls rate={rate} canLeave={!view.wayBack} /> : null;
}

/** The card at the bottom of the riding screen. */
export function Dashboard({ view }: DashboardProps): ReactElement {
  const { route, rider, progressM, speedMps, leftM, isWeakSignal, wayBack, hasArrived } = view;
  const styles = useStyles();
  const isOnLine = rider && !wayBack && !hasArrived && !isPausedByHand(view);
  return (
    <Card isFloating style={styles.card}>
      {isOnLine ? <NextClimb route={route} progressM={progressM} /> : null}
      <BikeComputer
        speedMps={rider && !isWeakSignal ? speedMps : null}
        leftM={leftM}
        arrivalMs={arrivalMsOf(view)}
      />
      <MainControl view={view} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  // The border sets it off from the dark map.
  card: {
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: palette.border,
  },
}));
