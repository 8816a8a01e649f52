import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Network } from '@/services/device/network';

/** An unknown state counts as online, so that it never disables a download. */
function isOnlineState({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const network: Network = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),
  addListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
