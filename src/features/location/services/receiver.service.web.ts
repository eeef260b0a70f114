import type { Fix } from '@core/model';

import type { LocationAccess, Permit } from '../types';
import { fixFrom } from './fix.utils';

const ask = (): Promise<LocationAccess> =>
  new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: 1000 },
    ),
  );

export async function readPermit(mayAsk: boolean): Promise<Permit> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return { access: state !== 'prompt' ? state : mayAsk ? await ask() : 'unknown', isApproximate: false };
}

export function receiveFixes(onFix: (fix: Fix) => void, onLost: () => void): () => void {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) => {
      const fix = fixFrom(coords, Date.now(), 'web');
      if (fix) onFix(fix);
    },
    (error) => error.code === error.PERMISSION_DENIED && onLost(),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(id);
}

/** A browser reports only changes, so its last position holds. */
export const stillStanding = (fix: Fix): Fix | null => ({ ...fix, t: Date.now() / 1000 });
