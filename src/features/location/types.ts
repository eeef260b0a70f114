/** 'off' is the phone's own location switch; 'denied' is this app's permission. */
export type LocationAccess = 'unknown' | 'granted' | 'denied' | 'off';

export interface Permit {
  access: LocationAccess;
  /** The rider shares only a rough position, which is too coarse for turns. */
  isApproximate: boolean;
}

/** Where a ride gets its fixes: also with the phone locked, only on screen, or not at all. */
export type FixReach = 'background' | 'foreground' | 'none';
