import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

const TAG = 'ride';

/** Asks anew each time, because a browser drops the lock whenever its page is hidden. */
export function useStayAwake(isWanted: boolean): void {
  useEffect(() => {
    if (!isWanted) return undefined;
    const granted = activateKeepAwakeAsync(TAG);
    // A refusal, as in battery saving, leaves a ride whose screen dims.
    granted.catch(() => {});
    return () => void granted.then(() => deactivateKeepAwake(TAG)).catch(() => {});
  }, [isWanted]);
}
