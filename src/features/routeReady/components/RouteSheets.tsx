import { type ReactElement, useEffect } from 'react';

import type { Route } from '@core/model';
import { PlacesSheet } from '@features/pois';

import { TurnSheet } from './TurnSheet';
import { showOnMap } from '../store/mapFocusStore';
import { addViaToOffered } from '../store/routeEditStore';
import { closeSheet, useRouteSheet } from '../store/routeSheetStore';

interface RouteSheetsProps {
  route: Route;
}

export function RouteSheets({ route }: RouteSheetsProps): ReactElement | null {
  const sheet = useRouteSheet((open) => open.sheet);
  useEffect(() => closeSheet, []);
  useEffect(() => () => showOnMap(null), [route.id, sheet]);

  if (sheet === 'turns') return <TurnSheet route={route} onClose={closeSheet} />;
  return (
    sheet && (
      <PlacesSheet
        route={route}
        onClose={closeSheet}
        onAddVia={(place, alongM) => {
          closeSheet();
          void addViaToOffered(route, place, alongM);
        }}
      />
    )
  );
}
