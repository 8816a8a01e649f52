import './browser/coveredScreens.css';

import { startApp } from '@/app/startApp';

import { createBrowserDevice } from './browser/device';
import { startFileServer } from './browser/storage';
import { acquireTabLock } from './browser/tabLock';
import { generateRequestedBooks, importRequestedSamples } from './samples/fillLibrary';

async function startBrowserApp(): Promise<void> {
  await acquireTabLock();
  const device = createBrowserDevice();
  await startFileServer();
  await generateRequestedBooks(device);
  startApp(device);
  importRequestedSamples();
}

void startBrowserApp();
