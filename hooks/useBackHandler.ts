import { useEffect, useEffectEvent } from 'react';

import { getAdapter } from '@/services/device';

/** Calls `onBack` for the system Back action while `isEnabled`. The most recently enabled handler wins. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(
    () => (isEnabled ? getAdapter('backButton').addHandler(() => handleBack()) : undefined),
    [isEnabled],
  );
}
