import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';

export const useConnection = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export const useIsOnline = (): boolean => useConnection((connection) => connection.isOnline);

export function watchConnection(): Promise<void> {
  let heard = 0;
  function record({ isConnected }: NetworkState): void {
    heard += 1;
    // Not `isInternetReachable`: a router on the rider's own network answers without the internet.
    useConnection.setState({ isOnline: isConnected !== false });
  }
  async function ask(): Promise<void> {
    const heardBefore = heard;
    const state = await getNetworkStateAsync();
    if (heard === heardBefore) record(state);
  }
  addNetworkStateListener(record);
  // Android tells an app in the background that there is no network, and does not take it back.
  AppState.addEventListener('change', (state) => state === 'active' && void ask().catch(() => {}));
  return ask();
}
