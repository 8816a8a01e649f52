import { hasOpenOverlay } from '@/components/Overlay';
import { hasActiveWork } from '@/services/activeWork';
import { useDownloads } from '@/services/downloads';
import { navigation } from '@/services/navigation';
import { useReadAloud } from '@/services/reading/readAloud';

/** True while closing the app, or covering it with an alert, would interrupt the user or running work. */
export function isAppBusy(): boolean {
  const hasPushedScreen = !navigation.isReady() || navigation.getRootState()?.routes.length !== 1;
  const isDownloading = Object.values(useDownloads.getState()).some(
    (state) => state && state.status !== 'failed',
  );
  const isPlayerOpen = useReadAloud.getState().bookId !== null;
  return hasPushedScreen || isPlayerOpen || isDownloading || hasOpenOverlay() || hasActiveWork();
}
