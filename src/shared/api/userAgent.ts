import { version } from '@root/package.json';

/** Overpass refuses a stock agent, and the other services ask apps to name themselves. */
export const userAgentHeader: Record<string, string> = {
  'User-Agent': [`BikeTurnByTurn/${version}`, process.env.EXPO_PUBLIC_CONTACT_URL].filter(Boolean).join(' +'),
};
