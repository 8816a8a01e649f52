// NativeWind is inactive under Jest. Importing this activates it with the app's compiled stylesheet.
import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const stylesheet = execFileSync('npx', ['tailwindcss', '--input', 'app/global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS, BROWSERSLIST: 'last 1 chrome version' },
  encoding: 'utf8',
  stdio: 'pipe',
});

// NativeWind wraps ImageBackground, whose getter logs a deprecation warning.
const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
setupAllComponents();
warningSpy.mockRestore();

beforeEach(() => registerCSS(stylesheet, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] }));
