import { vars } from 'nativewind';
import { createContext, use } from 'react';
import { View, type ViewProps } from 'react-native';

import { themeColors, type ThemeColors, type ThemeName } from '@/constants/tokens';

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: ThemeColors;
}

export function createTheme(name: ThemeName, overrides?: Partial<ThemeColors>): Theme {
  return { name, isDark: name !== 'light', colors: { ...themeColors[name], ...overrides } };
}

const ThemeContext = createContext(createTheme('light'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A view that applies `theme` to its descendants, both as NativeWind variables and through `useTheme`. */
export function ThemedView({ theme, style, ...viewProps }: ViewProps & { theme: Theme }) {
  const variables = vars(
    Object.fromEntries(Object.entries(theme.colors).map(([name, color]) => [`--${name}`, color])),
  );
  return (
    <ThemeContext value={theme}>
      <View {...viewProps} style={[variables, style]} />
    </ThemeContext>
  );
}
