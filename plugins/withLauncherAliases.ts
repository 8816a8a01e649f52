import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

type Activity = AndroidConfig.Manifest.ManifestActivity;
type Application = AndroidConfig.Manifest.ManifestApplication;

const DEFAULT_ALIAS_NAME = '.MainActivityDefault';

function isLauncherFilter({ category = [] }: AndroidConfig.Manifest.ManifestIntentFilter): boolean {
  return category.some(({ $ }) => $['android:name'] === 'android.intent.category.LAUNCHER');
}

function createLauncherFilter(): AndroidConfig.Manifest.ManifestIntentFilter {
  return {
    action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
    category: [{ $: { 'android:name': 'android.intent.category.LAUNCHER' } }],
  };
}

/** Leaves the launcher filter on the aliases alone, and every other filter on `mainActivity` alone. */
export function moveLauncherToAliases(application: Application, mainActivity: Activity): void {
  mainActivity['intent-filter'] = mainActivity['intent-filter']?.filter(
    (filter) => !isLauncherFilter(filter),
  );
  const defaultAlias = {
    $: {
      'android:name': DEFAULT_ALIAS_NAME,
      'android:enabled': 'true',
      'android:exported': 'true',
      'android:targetActivity': mainActivity.$['android:name'],
    },
  } as const;
  const iconAliases = (application['activity-alias'] ?? []).filter(
    (alias) => alias.$?.['android:name'] !== DEFAULT_ALIAS_NAME,
  );
  application['activity-alias'] = [defaultAlias, ...iconAliases].map((alias) => ({
    ...alias,
    'intent-filter': [createLauncherFilter()],
  }));
}

/**
 * expo-alternate-app-icons disables the component that launched the app. Disabling MainActivity would break
 * links and shared files, so the default icon launches through an alias too.
 */
const withLauncherAliases: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    moveLauncherToAliases(
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults),
      AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults),
    );
    return manifestConfig;
  });

// Expo resolves a plugin by its default export.
export default withLauncherAliases;
