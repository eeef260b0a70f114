const listeners = new Set();
let state = { isConnected: true, isInternetReachable: true };

export const getNetworkStateAsync = async () => state;

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function setConnected(isConnected) {
  state = { isConnected, isInternetReachable: isConnected };
  listeners.forEach((listener) => listener(state));
}
