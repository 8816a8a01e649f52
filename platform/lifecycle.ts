import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@/services/device/system';

/** iOS can kill an `inactive` app from the app switcher without a `background` event. */
function isForegroundState(state: AppStateStatus | null | undefined): boolean {
  return state !== 'background' && state !== 'inactive';
}

export const lifecycle: AppLifecycle = {
  isForeground: () => isForegroundState(AppState.currentState as AppStateStatus),
  addListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(isForegroundState(state)));
    return () => subscription.remove();
  },
};
