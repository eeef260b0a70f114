import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { Cockpit } from '../components/Cockpit';
import { useIsInView, useRideView } from '../hooks/useRideView';
import { useStayAwake } from '../hooks/useStayAwake';

export function NavigationScreen(): ReactElement {
  const view = useRideView();
  const isInView = useIsInView();
  useStayAwake(isInView);
  return (
    <>
      {isInView ? <StatusBar style="auto" /> : null}
      {view ? <Cockpit view={view} /> : null}
    </>
  );
}
