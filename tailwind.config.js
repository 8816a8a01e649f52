const { radii, shadows, themeColors, typography } = require('./constants/tokens');

function mapValues(record, mapValue) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]));
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,features}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      white: '#FFFFFF',
      black: '#000000',
      ...mapValues(themeColors.light, (_, name) => `var(--${name})`),
    },
    fontSize: mapValues(typography, ({ size, lineHeight, weight, letterSpacing }) => [
      `${size}px`,
      { lineHeight: `${lineHeight}px`, fontWeight: weight, letterSpacing: `${letterSpacing}px` },
    ]),
    borderRadius: mapValues(radii, (radius) => `${radius}px`),
    boxShadow: shadows,
  },
};
