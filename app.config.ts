import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Leafkeep',
  slug: 'leafkeep',
  scheme: 'leafkeep',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.leafkeep.reader', supportsTablet: true },
  android: { package: 'app.leafkeep.reader' },
  experiments: { reactCompiler: true },
};

export default config;
