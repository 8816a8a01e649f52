import { Merriweather_400Regular } from '@expo-google-fonts/merriweather/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { fontFamilies } from '@/constants/tokens';
import { openLibrary } from '@/services/library/openLibrary';

/** Keeps the splash screen visible until the fonts and the library are loaded. */
export function StartupGate({ children }: { children: ReactNode }) {
  const [isReady, setIsReady] = useState(false);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    void Promise.all([
      openLibrary(),
      loadFonts({ ...Ionicons.font, [fontFamilies.serif]: Merriweather_400Regular }),
    ])
      .then(() => setIsReady(true), showBoundary)
      .finally(hideSplashScreen);
  }, [showBoundary]);

  return isReady ? children : null;
}
