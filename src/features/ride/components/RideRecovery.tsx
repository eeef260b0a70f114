import { CommonActions } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { rootNavigation } from '@shared/config';

import { ResumeOffer } from './ResumeOffer';
import { useRide } from '../store/rideStore';

const SCREENS = { riding: 'Navigation', summary: 'RideSummary' } as const;

/** Puts the ride's screen on top, once, and takes the other one away. */
function showRideScreen(): void {
  const { status } = useRide.getState();
  if (status !== 'riding' && status !== 'summary') return;
  const name = SCREENS[status];
  const state = rootNavigation.getRootState();
  if (!state) return;
  const routes = [
    ...state.routes.filter((route) => route.name !== SCREENS.riding && route.name !== SCREENS.summary),
    state.routes.find((route) => route.name === name) ?? { name },
  ];
  rootNavigation.dispatch(
    CommonActions.reset({ ...state, routes, index: routes.length - 1 } as typeof state),
  );
}

/** Mounted once. It shows the ride when that is asked for, also one that was begun or ended with no screen. */
export function RideRecovery(): ReactElement | null {
  const summons = useRide((ride) => ride.summons);
  const offer = useRide((ride) => ride.offer);
  const [putOffAt, setPutOffAt] = useState<number | null>(null);

  useEffect(() => {
    if (!rootNavigation.isReady()) return rootNavigation.addListener('ready', showRideScreen);
    showRideScreen();
    return undefined;
  }, [summons]);

  return offer && putOffAt !== summons ? (
    <ResumeOffer {...offer} onLater={() => setPutOffAt(summons)} />
  ) : null;
}
