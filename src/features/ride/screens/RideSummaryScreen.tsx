import { type ReactElement, useState } from 'react';

import { SummaryPage } from '../components/SummaryPage';
import { useRide } from '../store/rideStore';

export function RideSummaryScreen(): ReactElement | null {
  // Held here, so that the page still shows the ride while it slides away after Save.
  const [ride] = useState(useRide.getState().ended);
  return ride && <SummaryPage ride={ride} />;
}
