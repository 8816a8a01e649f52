import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

import { useIsReaderFocused } from '@/services/reading/readerFocus';
import { endSession } from '@/services/reading/session';

import { useReadingTheme } from '../hooks/useReadingTheme';

/** An empty route. ReaderLayer draws above it, so that the WebView stays loaded between books. */
export function ReaderRoute() {
  const isFocused = useIsFocused();
  const navigation = useNavigation();
  const statusBarStyle = useReadingTheme().colors.isDark ? 'light' : 'dark';
  useLayoutEffect(() => navigation.setOptions({ statusBarStyle }), [navigation, statusBarStyle]);
  useLayoutEffect(() => {
    useIsReaderFocused.setState(isFocused);
    return () => useIsReaderFocused.setState(false);
  }, [isFocused]);
  useLayoutEffect(() => endSession, []);
  return null;
}
