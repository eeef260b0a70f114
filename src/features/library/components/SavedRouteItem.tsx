import { memo, type ReactElement, useRef } from 'react';

import type { RouteSummary } from '@core/model';

import { SavedRouteCard } from './SavedRouteCard';
import { SwipeToDelete } from './SwipeToDelete';
import { deleteWithUndo } from '../store/deletionStore';

interface SavedRouteItemProps {
  route: RouteSummary;
}

export const SavedRouteItem = memo(function SavedRouteItem({ route }: SavedRouteItemProps): ReactElement {
  const isSwiping = useRef(false);
  return (
    <SwipeToDelete
      rowId={route.id}
      onSwipingChange={(swiping) => (isSwiping.current = swiping)}
      onDelete={() => deleteWithUndo(route)}
    >
      <SavedRouteCard route={route} isSwiping={() => isSwiping.current} />
    </SwipeToDelete>
  );
});
