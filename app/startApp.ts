import '@/utils/configureZod';
import './global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { installAdapters, type Device } from '@/services/device';
import { registerFeatures } from '@/services/features';
import { synchronizeUiLanguage } from '@/services/i18n/uiLanguage';

import { App } from './App';
import { features } from './features';

/** Starts the app on `device`. Each entry point calls this once. */
export function startApp(device: Device): void {
  installAdapters(device);
  registerFeatures(features);
  synchronizeUiLanguage();
  void preventAutoHideAsync();
  registerRootComponent(App);
}
