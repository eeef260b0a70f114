import { memo, type PropsWithChildren, type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteSummary } from '@core/model';

import { SavedRouteCard } from './SavedRouteCard';
import { SwipeToDelete } from './SwipeToDelete';
import { deleteWithUndo, useDeletion } from '../store/deletionStore';

interface SavedRouteItemProps {
  route: RouteSummary;
}

/** A deleted row vanishes with the tap, and the list closes the gap afterwards. */
function UnlessDeleted({ route, children }: PropsWithChildren<SavedRouteItemProps>): ReactElement {
  const isDeleted = useDeletion(({ hiddenIds }) => hiddenIds.includes(route.id));
  return (
    // A phone would otherwise create this view on deletion, and move the row into it in mid-swipe.
    <View collapsable={false} aria-hidden={isDeleted} style={isDeleted && styles.deleted}>
      {children}
    </View>
  );
}

export const SavedRouteItem = memo(function SavedRouteItem({ route }: SavedRouteItemProps): ReactElement {
  const isSwiping = useRef(false);
  return (
    <UnlessDeleted route={route}>
      <SwipeToDelete
        rowId={route.id}
        onSwipingChange={(swiping) => (isSwiping.current = swiping)}
        onDelete={() => deleteWithUndo(route)}
      >
        <SavedRouteCard route={route} isSwiping={() => isSwiping.current} />
      </SwipeToDelete>
    </UnlessDeleted>
  );
});

const styles = StyleSheet.create({ deleted: { opacity: 0, pointerEvents: 'none' } });
