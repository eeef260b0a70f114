import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

export const useConnection = create<{ isOnline: boolean }>(() => ({ isOnline: true }));

export const useIsOnline = (): boolean => useConnection((connection) => connection.isOnline);

export async function watchConnection(): Promise<void> {
  // Not `isInternetReachable`: a router on the rider's own network answers without the internet.
  const record = ({ isConnected }: NetworkState): void =>
    useConnection.setState({ isOnline: isConnected !== false });
  addNetworkStateListener(record);
  record(await getNetworkStateAsync());
}
