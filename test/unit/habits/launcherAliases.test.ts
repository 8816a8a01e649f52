import { expect, test } from 'vitest';

import { moveLauncherToAliases } from '@/plugins/withLauncherAliases';

const createFilter = (action, category) => ({
  action: [{ $: { 'android:name': `android.intent.action.${action}` } }],
  category: [{ $: { 'android:name': `android.intent.category.${category}` } }],
});
const LAUNCHER_FILTER = createFilter('MAIN', 'LAUNCHER');
const VIEW_FILTER = createFilter('VIEW', 'DEFAULT');

function transformManifest() {
  const createComponent = (name) => ({
    $: { 'android:name': name },
    'intent-filter': [LAUNCHER_FILTER, VIEW_FILTER],
  });
  const mainActivity = createComponent('.MainActivity');
  const application = { 'activity-alias': [createComponent('.MainActivityStreak')] };
  moveLauncherToAliases(application, mainActivity);
  return { application, mainActivity };
}

test('MainActivity keeps every filter except the launcher filter', () => {
  expect(transformManifest().mainActivity['intent-filter']).toEqual([VIEW_FILTER]);
});

test('each alias has only the launcher filter', () => {
  expect(transformManifest().application['activity-alias']).toMatchObject([
    {
      $: { 'android:name': '.MainActivityDefault', 'android:enabled': 'true' },
      'intent-filter': [LAUNCHER_FILTER],
    },
    { $: { 'android:name': '.MainActivityStreak' }, 'intent-filter': [LAUNCHER_FILTER] },
  ]);
});

test('the transformation is idempotent', () => {
  const manifest = transformManifest();
  moveLauncherToAliases(manifest.application, manifest.mainActivity);
  expect(manifest).toEqual(transformManifest());
});
