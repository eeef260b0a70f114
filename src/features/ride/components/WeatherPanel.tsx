import type { ReactElement } from 'react';

import { WeatherAheadSheet } from '@features/weather';

import { useSeen } from '../hooks/useSeen';

const STEP_M = 100;
const STEP_S = 60;

interface WeatherPanelProps {
  onClose: () => void;
}

export function WeatherPanel({ onClose }: WeatherPanelProps): ReactElement {
  const ride = useSeen(({ route, progressM, leftS }) => ({
    route,
    progressM: STEP_M * Math.floor(progressM / STEP_M),
    leftS: STEP_S * Math.round(leftS / STEP_S),
  }));
  return <WeatherAheadSheet {...ride} onClose={onClose} />;
}
