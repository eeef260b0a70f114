import { memo, type ReactElement } from 'react';

import { climbAhead } from '@core/elevation';
import { NextClimb } from '@features/elevation';
import { Button, Card } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';
import { t } from '@shared/i18n';

import { BikeComputer } from './BikeComputer';
import { RideNotice } from './RideNotice';
import { SimulationControls } from './SimulationControls';
import { useIsCompact } from '../hooks/useIsCompact';
import { useRideNotice } from '../hooks/useRideNotice';
import { useSeen } from '../hooks/useSeen';
import { currentSession } from '../services/currentRide.service';
import { stopRide } from '../services/rideCommands.service';
import type { RideView } from '../services/rideRunner.types';
import { isPausedByHand } from '../services/sign.utils';
import { useRide } from '../store/rideStore';

const FAR_CLIMB_M = 1200;

/** No finer than the climb's figures, which count in tenths of a kilometre while it is far. */
function roundedProgressM({ route, progressM }: RideView): number {
  const stepM = (climbAhead(route, progressM)?.toFootM ?? Infinity) > FAR_CLIMB_M ? 100 : 10;
  return stepM * Math.round(progressM / stepM);
}

function Climb(): ReactElement | null {
  const { isShown, ...place } = useSeen((view) => ({
    isShown: view.route.climbs.length > 0 && view.next !== null && !view.wayBack && !isPausedByHand(view),
    route: view.route,
    progressM: roundedProgressM(view),
  }));
  return isShown ? <NextClimb {...place} /> : null;
}

function MainControl(): ReactElement | null {
  const rate = useRide((ride) => ride.simulationRate);
  const { isPaused, hasArrived, canLeave } = useSeen((view) => ({
    isPaused: isPausedByHand(view),
    hasArrived: view.hasArrived,
    canLeave: !view.wayBack,
  }));
  if (isPaused) {
    const resume = (): void => void currentSession()?.runner.resume();
    return <Button label={t('ride.resume')} icon="play" variant="riding" isLarge onPress={resume} />;
  }
  if (hasArrived) {
    return <Button label={t('ride.finish')} icon="check" variant="riding" isLarge onPress={stopRide} />;
  }
  return rate ? <SimulationControls rate={rate} canLeave={canLeave} /> : null;
}

/** The card at the bottom of the riding screen. Notices stand in it, so that none covers the road ahead. */
export const Dashboard = memo(function Dashboard(): ReactElement {
  const styles = useStyles();
  const notice = useRideNotice();
  const hasRoomForClimb = !useIsCompact() || !notice;
  return (
    <Card isFloating testID="dashboard" style={styles.card}>
      {notice ? <RideNotice {...notice} /> : null}
      {hasRoomForClimb ? <Climb /> : null}
      <BikeComputer />
      <MainControl />
    </Card>
  );
});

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
