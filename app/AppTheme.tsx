import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { createTheme, ThemedView } from '@/components/theme';
import { useSettings } from '@/services/settings';

export function AppTheme({ children }: { children: ReactNode }) {
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const uiTheme = useSettings((settings) => settings.uiTheme);
  const theme = createTheme(uiTheme ?? systemTheme);

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme.colors.background]);

  return (
    <ThemedView theme={theme} className="flex-1 bg-background">
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemedView>
  );
}
