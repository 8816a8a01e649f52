import { useEffect } from 'react';

import { logError } from '@/utils/logging';

import { readerPage } from '../services/webSurface';

function setFontSizePreload(isEnabled: boolean): void {
  readerPage
    .setFontSizePreload(isEnabled)
    .catch((error: unknown) => logError(`setFontSizePreload(${isEnabled})`, error));
}

/** While the calling component is mounted, one step of the font size needs no layout. */
export function useFontSizePreload(): void {
  useEffect(() => {
    setFontSizePreload(true);
    return () => setFontSizePreload(false);
  }, []);
}
