import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

export const PORTRAIT_SIZE = { width: 390, height: 844 };
export const LANDSCAPE_SIZE = { width: 844, height: 390 };
export const PHONE_CONTEXT_OPTIONS = {
  viewport: PORTRAIT_SIZE,
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

/** The headless shell opens a context faster, because it has no window interface to load. */
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** Selects `CHROMIUM_PATH`, else a Chromium on `PATH`, else an installed Google Chrome. */
export function getLaunchOptions(): LaunchOptions {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  return {
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: ['--disable-gpu', '--disable-quic'],
  };
}
