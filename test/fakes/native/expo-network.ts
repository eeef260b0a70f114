const listeners = new Set();
let state = { isConnected: true, isInternetReachable: true };

export const getNetworkStateAsync = async () => state;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Android announces nothing when it lifts its block on an app that was in the background. */
export function setConnected(isConnected, { isAnnounced = true } = {}) {
  state = { isConnected, isInternetReachable: isConnected };
  if (isAnnounced) listeners.forEach((listener) => listener(state));
}
