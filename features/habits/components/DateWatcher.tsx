import { useEffect } from 'react';

import { getAdapter } from '@/services/device';

import { refreshToday } from '../store';

const POLL_INTERVAL_MS = 30_000;

/** Moves the statistics to a new day. React Native has no event for midnight or for a time zone change. */
export function DateWatcher() {
  useEffect(() => {
    const intervalId = setInterval(refreshToday, POLL_INTERVAL_MS);
    const removeListener = getAdapter('lifecycle').addListener(refreshToday);
    return () => {
      clearInterval(intervalId);
      removeListener();
    };
  }, []);
  return null;
}
