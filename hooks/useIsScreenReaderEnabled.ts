import { useEffect, useState } from 'react';

import { getAdapter } from '@/services/device';

export function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => getAdapter('screenReader').observeState(setIsEnabled), []);
  return isEnabled;
}
