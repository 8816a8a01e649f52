export type ThemeName = 'light' | 'dark' | 'amoled';
export type Gradient = readonly [string, string, ...string[]];

const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  'surface-variant': '#F1F5F9',
  'tab-bar': '#FFFFFF',
  divider: '#E2E8F0',
  outline: '#7C8AA0',
  foreground: '#0F172A',
  secondary: '#475569',
  tertiary: '#5F6F86',
  primary: '#4F46E5',
  'primary-container': '#EEF2FF',
  'on-primary': '#FFFFFF',
  success: '#047857',
  warning: '#A84D08',
  error: '#B91C1C',
  scrim: '#0F172A99',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

const darkColors: ThemeColors = {
  background: '#0F172A',
  surface: '#1E293B',
  'surface-variant': '#273449',
  'tab-bar': '#1E293B',
  divider: '#334155',
  outline: '#74839A',
  foreground: '#F1F5F9',
  secondary: '#CBD5E1',
  tertiary: '#94A3B8',
  primary: '#919BFA',
  'primary-container': '#1E1B4B',
  'on-primary': '#0F172A',
  success: '#34D399',
  warning: '#FBBF24',
  error: '#F87171',
  scrim: '#00000099',
};

export const themeColors: Record<ThemeName, ThemeColors> = {
  light: lightColors,
  dark: darkColors,
  amoled: {
    ...darkColors,
    background: '#000000',
    surface: '#0E1117',
    'surface-variant': '#1A1F2B',
    'tab-bar': '#000000',
    divider: '#232A38',
    outline: '#64748B',
    foreground: '#E2E8F0',
    secondary: '#B6C2D2',
    'primary-container': '#16143A',
    scrim: '#000000B8',
  },
};

/** Colors that are identical in every theme. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  headerAction: '#0F172A33',
  inverseSurface: '#1E1E2E',
  inverseSecondary: '#CBD5E1',
  inversePrimary: '#A5B4FC',
} as const;

export const headerGradients: Record<ThemeName, Gradient> = {
  light: ['#4F46E5', '#7C3AED', '#DB2777'],
  dark: ['#4338CA', '#6D28D9', '#BE185D'],
  amoled: ['#312E81', '#4C1D95', '#831843'],
};

export const actionGradient: Gradient = ['#4F46E5', '#7C3AED'];

/** White text has a contrast ratio of at least 5:1 on every stop. */
export const tileGradients = {
  teal: ['#0E7490', '#155E75'],
  violet: ['#9333EA', '#3730A3'],
  green: ['#15803D', '#065F46'],
  orange: ['#C2410C', '#9A3412'],
  brown: ['#8A6540', '#785A3C'],
} as const satisfies Record<string, Gradient>;

/** The fills of generated covers. White text has a contrast ratio of at least 5:1 on every stop. */
export const coverGradients = {
  ...tileGradients,
  crimson: ['#BE123C', '#701A35'],
  blue: ['#1D4ED8', '#172554'],
  plum: ['#A21C7A', '#581C57'],
  slate: ['#3B4A61', '#0F172A'],
} as const satisfies Record<string, Gradient>;

export const appIconGradients = {
  Default: headerGradients.light,
  Resting: ['#64748B', '#1E1B4B'],
  Reading: ['#16A34A', '#0E7490'],
  Streak: ['#F59E0B', '#EA580C', '#BE123C'],
} as const satisfies Record<string, Gradient>;

/** The listening series of a chart. The reading series uses `primary`. */
export const listeningColors: Record<ThemeName, string> = {
  light: '#DB2777',
  dark: '#F472B6',
  amoled: '#F472B6',
};

export const formatBadgeColors = {
  light: { pdf: { text: '#B91C1C', fill: '#FEE2E2' }, epub: { text: '#6D28D9', fill: '#EDE9FE' } },
  dark: { pdf: { text: '#FCA5A5', fill: '#450A0A' }, epub: { text: '#C4B5FD', fill: '#2E1065' } },
} as const;

export const readingThemes = {
  light: {
    isDark: false,
    page: '#FFFFFF',
    text: '#1A1A1A',
    muted: '#5F6F86',
    link: '#4F46E5',
    bar: '#F8FAFC',
    highlightOpacity: 0.35,
  },
  sepia: {
    isDark: false,
    page: '#F4ECD8',
    text: '#4A3B2C',
    muted: '#6F5D48',
    link: '#8A4B12',
    bar: '#EBE0C6',
    highlightOpacity: 0.35,
  },
  dark: {
    isDark: true,
    page: '#1A1A1A',
    text: '#E0E0E0',
    muted: '#A3A3A3',
    link: '#A5B4FC',
    bar: '#262626',
    highlightOpacity: 0.3,
  },
  amoled: {
    isDark: true,
    page: '#000000',
    text: '#CFCFCF',
    muted: '#949494',
    link: '#A5B4FC',
    bar: '#0E1117',
    highlightOpacity: 0.35,
  },
} as const;

export type ReadingThemeName = keyof typeof readingThemes;

export const highlightColors = {
  yellow: '#FFD600',
  green: '#00C853',
  blue: '#2979FF',
  pink: '#FF4081',
  orange: '#FF6D00',
} as const;

export const typography = {
  display: { size: 34, lineHeight: 40, weight: '800', letterSpacing: -0.5 },
  heading: { size: 22, lineHeight: 28, weight: '800', letterSpacing: -0.5 },
  'screen-title': { size: 20, lineHeight: 26, weight: '700', letterSpacing: -0.3 },
  'sheet-title': { size: 18, lineHeight: 24, weight: '700', letterSpacing: 0 },
  body: { size: 16, lineHeight: 22, weight: '500', letterSpacing: 0 },
  button: { size: 16, lineHeight: 20, weight: '700', letterSpacing: 0 },
  tile: { size: 15, lineHeight: 20, weight: '700', letterSpacing: 0 },
  'item-title': { size: 14, lineHeight: 19, weight: '600', letterSpacing: 0 },
  label: { size: 13, lineHeight: 18, weight: '600', letterSpacing: 0 },
  caption: { size: 12, lineHeight: 16, weight: '500', letterSpacing: 0 },
  tab: { size: 11, lineHeight: 14, weight: '600', letterSpacing: 0 },
} as const;

export const fontFamilies = { serif: 'Merriweather_400Regular' } as const;

export const radii = {
  none: 0,
  corner: 4,
  cover: 6,
  input: 12,
  row: 14,
  button: 16,
  group: 18,
  dialog: 20,
  sheet: 28,
  full: 9999,
} as const;

export const shadows = {
  row: '0 2px 8px rgba(0, 0, 0, 0.05)',
  card: '0 2px 8px rgba(0, 0, 0, 0.08)',
  menu: '0 4px 12px rgba(0, 0, 0, 0.15)',
  cover: '0 4px 10px rgba(0, 0, 0, 0.22)',
  floating: '0 6px 14px rgba(0, 0, 0, 0.25)',
  button: '0 4px 8px rgba(79, 70, 229, 0.3)',
} as const;

export const durationsMs = {
  popoverEnter: 180,
  popoverExit: 120,
  sheet: 300,
  toast: 2500,
  toastWithAction: 5000,
} as const;
