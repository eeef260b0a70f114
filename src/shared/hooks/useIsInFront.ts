import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Whether the screen is the one in front. Unlike `useIsFocused`, it does not render within the tap that navigates. */
export function useIsInFront(): boolean {
  const [isInFront, setInFront] = useState(useNavigation().isFocused());
  useFocusEffect(
    useCallback(() => {
      startTransition(() => setInFront(true));
      return () => startTransition(() => setInFront(false));
    }, []),
  );
  return isInFront;
}
