import { useSyncExternalStore } from 'react';

import { getAdapter } from '@/services/device';
import { logError } from '@/utils/logging';

/** Shared by all components, so that only the first one renders before the state is known. */
let isOnline = true;

function subscribeToNetwork(onChange: () => void): () => void {
  function updateState(value: boolean): void {
    isOnline = value;
    onChange();
  }
  const network = getAdapter('network');
  network.isOnline().then(updateState, (error: unknown) => logError('Reading the network state', error));
  return network.addListener(updateState);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, () => isOnline);
}
