import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useIsReaderFocused } from '@/services/reading/readerFocus';
import { endSession } from '@/services/reading/session';

/** An empty route. ReaderLayer draws above it, so that the WebView stays loaded between books. */
export function ReaderRoute() {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    useIsReaderFocused.setState(isFocused);
    return () => useIsReaderFocused.setState(false);
  }, [isFocused]);
  useLayoutEffect(() => endSession, []);
  return null;
}
