import { useEffect } from 'react';

import { getAdapter } from '@/services/device';
import { useReadAloud } from '@/services/reading/readAloud';
import { turnPage } from '@/services/reading/surface';
import { useSettings } from '@/services/settings';

/** `isPageInteractive` is false while the book loads and while a sheet covers it. */
export function useVolumeKeyPaging(isPageInteractive: boolean): void {
  const isEnabled = useSettings((settings) => settings.volumeKeysPaging);
  const isAudioPlaying = useReadAloud((state) => state.isPlaying);
  const capturesKeys = isEnabled && isPageInteractive && !isAudioPlaying;
  useEffect(() => {
    if (!capturesKeys) return;
    return getAdapter('volumeKeys')?.captureKeys((key) => void turnPage(key === 'down' ? 1 : -1));
  }, [capturesKeys]);
}
