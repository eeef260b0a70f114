import { reloadAppAsync } from 'expo';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { endRideFixes } from '@features/location';
import { port } from '@shared/ports';

let wasClosed = false;

/**
 * When Android destroys the screen, as on a swipe from the recent apps, its speech engine is shut down
 * for the rest of the process. So guidance ends rather than go on in silence, and the next screen
 * loads the app afresh, which brings back the voice and offers to resume the ride.
 */
export function ScreenLifetime({ children }: PropsWithChildren): ReactNode {
  const [isReopened] = useState(wasClosed);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    if (isReopened) void reloadAppAsync('The speech engine was shut down');
    return () => {
      wasClosed = true;
      port('voice').silence();
      void port('liveStatus').end();
      void endRideFixes();
    };
  }, [isReopened]);
  return isReopened ? null : children;
}
