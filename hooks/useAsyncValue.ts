import { useEffect, useState } from 'react';

import { logError } from '@/utils/logging';

/**
 * Calls `loadValue` on mount and after each `reload`. The previous value stays until the next one arrives.
 * `loadValue` must have a stable identity.
 */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>) {
  const [result, setResult] = useState<{ value?: Value; hasFailed: boolean }>({ hasFailed: false });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ value, hasFailed: false }),
      (error: unknown) => {
        logError(loadValue.name, error);
        if (isCurrent) setResult({ hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, reloadCount]);

  return { ...result, reload: () => setReloadCount((count) => count + 1) };
}
