import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { endSession } from '@/services/reading/session';

import { updateReaderState } from '../store';

/** An empty route. ReaderLayer draws above it, so that the WebView stays loaded between books. */
export function ReaderRoute() {
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    updateReaderState({ isFocused });
    return () => updateReaderState({ isFocused: false });
  }, [isFocused]);
  useLayoutEffect(() => endSession, []);
  return null;
}
