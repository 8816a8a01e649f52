import { useEffect } from 'react';

import { showErrorToast } from '@/services/toasts';

import { loadDeviceVoices, loadNaturalVoices, useVoices } from '../services/voices';

/** Reloads on mount, because the user can install device voices in the system settings. */
export function useLoadedVoices() {
  useEffect(() => {
    Promise.all([loadNaturalVoices(), loadDeviceVoices()]).catch(showErrorToast);
  }, []);
  return useVoices();
}
