import { startApp } from '@/app/startApp';

import { createBrowserDevice } from './browser/device';
import { startFileServer } from './browser/storage';
import { acquireTabLock } from './browser/tabLock';

async function startBrowserApp(): Promise<void> {
  await acquireTabLock();
  const device = createBrowserDevice();
  await startFileServer();
  startApp(device);
}

void startBrowserApp();
