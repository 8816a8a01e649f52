import { createTheme, useTheme } from '@/components/theme';
import { readingThemes } from '@/constants/tokens';
import { useReadingPrefs } from '@/services/reading/readingPrefs';

/** Returns the reading theme, and an interface theme derived from it for the reader's bars and sheets. */
export function useReadingTheme() {
  const interfaceThemeName = useTheme().name;
  const name = useReadingPrefs((prefs) => prefs.theme) ?? interfaceThemeName;
  const colors = readingThemes[name];
  const interfaceTheme = createTheme(name === 'sepia' ? 'light' : name, {
    background: colors.page,
    surface: colors.bar,
    // The two appended hexadecimal digits are an alpha value. A darker field would fail 4.5:1 for muted text.
    'surface-variant': `${colors.text}${colors.isDark ? '14' : '09'}`,
    divider: `${colors.text}26`,
    outline: colors.muted,
    foreground: colors.text,
    secondary: colors.text,
    tertiary: colors.muted,
    primary: colors.link,
    'primary-container': `${colors.link}14`,
  });
  return { name, colors, interfaceTheme };
}
