import { useEffect } from 'react';

import { getAdapter } from '@/services/device';
import { useReadingPrefs } from '@/services/reading/readingPrefs';
import { logError } from '@/utils/logging';

function setBrightness(percent: number | null): void {
  getAdapter('brightness')
    .setOverride(percent === null ? null : percent / 100)
    .catch((error: unknown) => logError(`setBrightness(${percent})`, error));
}

/** Applies the brightness and keep-awake preferences while the calling component is mounted. */
export function useScreenPrefs(): void {
  const brightness = useReadingPrefs((prefs) => prefs.brightness);
  const keepsScreenAwake = useReadingPrefs((prefs) => prefs.keepsScreenAwake);

  useEffect(() => {
    setBrightness(brightness);
    // On iOS the override would otherwise remain in effect in other apps.
    return getAdapter('lifecycle').addListener((isForeground) =>
      setBrightness(isForeground ? brightness : null),
    );
  }, [brightness]);
  // A separate effect, so that the system brightness does not flash between two slider steps.
  useEffect(() => () => setBrightness(null), []);

  useEffect(
    () => (keepsScreenAwake ? getAdapter('wakeLock').acquireLock('reader') : undefined),
    [keepsScreenAwake],
  );
}
