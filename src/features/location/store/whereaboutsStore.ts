import { create } from 'zustand';

import type { Fix } from '@core/model';

import { readPermit } from '../services/receiver.service';
import type { LocationAccess, Permit } from '../types';

interface Whereabouts extends Permit {
  fix: Fix | null;
}

export const useWhereabouts = create<Whereabouts>(() => ({
  access: 'unknown',
  isApproximate: false,
  fix: null,
}));

async function recordPermit(mayAsk: boolean): Promise<LocationAccess> {
  const permit = await readPermit(mayAsk).catch((): Permit => ({ access: 'off', isApproximate: false }));
  useWhereabouts.setState(permit.access === 'granted' ? permit : { ...permit, fix: null });
  return permit.access;
}

let asking: Promise<LocationAccess> | null = null;

/** Asks for "when in use", unless the rider has answered for good. */
export function askForLocation(): Promise<LocationAccess> {
  asking ??= recordPermit(true).finally(() => (asking = null));
  return asking;
}

/** Never shows a prompt. */
export const checkAccess = (): Promise<LocationAccess> => asking ?? recordPermit(false);
