import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { isDamagedDatabaseError } from '@/services/database/snapshots';
import { getAdapter } from '@/services/device';
import { logError } from '@/utils/logging';

import { createDailySnapshot, reconcileRecoveredLibrary } from '../services/recovery';

/** A snapshot blocks other queries, so it waits until the user has had time to open a book. */
const SNAPSHOT_DELAY_MS = 20_000;

/** Completes a recovery, takes the daily snapshot, and reports a damaged database to the error boundary. */
export function DatabaseMaintenance() {
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const handleError = (error: unknown) =>
      isDamagedDatabaseError(error) ? showBoundary(error) : logError('Database maintenance', error);
    let timeout: ReturnType<typeof setTimeout> | undefined;

    function scheduleSnapshot(isForeground: boolean): void {
      clearTimeout(timeout);
      if (isForeground)
        timeout = setTimeout(() => createDailySnapshot().catch(handleError), SNAPSHOT_DELAY_MS);
    }

    reconcileRecoveredLibrary().catch(handleError);
    scheduleSnapshot(true);
    const removeListener = getAdapter('lifecycle').addListener(scheduleSnapshot);
    return () => {
      removeListener();
      clearTimeout(timeout);
    };
  }, [showBoundary]);

  return null;
}
