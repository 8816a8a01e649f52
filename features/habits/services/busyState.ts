import { hasOpenOverlay } from '@/components/Overlay';
import { hasActiveWork } from '@/services/activeWork';
import { useDownloads } from '@/services/downloads';
import { navigation } from '@/services/navigation';

/** True while closing the app, or covering it with an alert, would interrupt the user or running work. */
export function isAppBusy(): boolean {
  const hasPushedScreen = !navigation.isReady() || navigation.getRootState()?.routes.length !== 1;
  const isDownloading = Object.values(useDownloads.getState()).some(
    (state) => state && state.status !== 'failed',
  );
  return hasPushedScreen || isDownloading || hasOpenOverlay() || hasActiveWork();
}
