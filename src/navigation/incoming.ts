import { addEventListener, getInitialURL } from 'expo-linking';
import { Platform } from 'react-native';

import { importIncomingFile } from '@features/library';
import { actionOfLink } from '@features/liveStatus';
import { openRouteLink } from '@features/planner';
import { rideActions } from '@features/ride';

const FILE = /^(file|content):/i;
/** The app's own addresses, which only open it, and those of the development build. */
const OWN = /^(biketbt|exp\+[\w-]+):/i;

function open(url: string | null): void {
  if (!url) return;
  const action = actionOfLink(url);
  if (action) void rideActions[action]();
  else if (FILE.test(url)) void importIncomingFile(url);
  else if (!OWN.test(url)) void openRouteLink(url);
}

/** Links and files from other apps. Returns the function that ends the listening. */
export function listenToOutside(): () => void {
  // In a browser the only link is the page's own address.
  if (Platform.OS === 'web') return () => undefined;
  void getInitialURL().then(open);
  const links = addEventListener('url', ({ url }) => open(url));
  return () => links.remove();
}
