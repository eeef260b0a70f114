import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { Cockpit } from '../components/Cockpit';
import { useIsInView } from '../hooks/useIsInView';
import { SightContext, useSight } from '../hooks/useSeen';
import { useStayAwake } from '../hooks/useStayAwake';

export function NavigationScreen(): ReactElement | null {
  const isInView = useIsInView();
  const sight = useSight(isInView);
  useStayAwake(isInView);
  return (
    sight && (
      <SightContext value={sight}>
        {isInView ? <StatusBar style="auto" /> : null}
        <Cockpit />
      </SightContext>
    )
  );
}
