import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@shared/components';
import { radius, space, themedStyles } from '@shared/design';

const DELETE_AFTER_DP = 110;
/** A browser ends a drag with a click. */
const CLICK_FOLLOWS_WITHIN_MS = 100;

interface SwipeToDeleteProps {
  /** The list reuses this view for other rows, which must not appear swiped. */
  rowId: string;
  /** While it is true, a press on the children is the end of a swipe. */
  onSwipingChange: (isSwiping: boolean) => void;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({
  rowId,
  onSwipingChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => swipeable.current?.reset(), [rowId]);
  const endSwipe = (): void => void setTimeout(() => onSwipingChange(false), CLICK_FOLLOWS_WITHIN_MS);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_AFTER_DP}
      onSwipeableOpenStartDrag={() => onSwipingChange(true)}
      onSwipeableWillClose={endSwipe}
      onSwipeableWillOpen={() => {
        // Only closing turns off the gesture with which an open row swallows taps.
        swipeable.current?.close();
        onDelete();
      }}
      containerStyle={styles.row}
      renderRightActions={() => (
        <View style={styles.ground}>
          <Icon name="delete-outline" size={28} color="onDanger" />
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { marginBottom: space.md, borderRadius: radius.lg },
  ground: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    // Inset, so that it does not show around the card's corners.
    margin: 1,
    padding: space.xl,
    borderRadius: radius.lg,
    backgroundColor: palette.danger,
  },
}));
