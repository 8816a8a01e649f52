import { brightness } from '@/platform/brightness';
import { createVolumeKeys } from '@/platform/volumeKeys';

import { brightnessModule } from './support/readerHardwareModules';

test('volume keys are unavailable', () => {
  expect(createVolumeKeys()).toBeNull();
});

test('brightness restores the level from before the first of several overrides', async () => {
  brightnessModule.level = 0.8;

  await Promise.all([0.2, 0.3, null].map((level) => brightness.setOverride(level)));

  expect(brightnessModule.setBrightnessAsync.mock.calls).toEqual([[0.2], [0.3], [0.8]]);
});

test('brightness leaves the screen unchanged when there was no override', async () => {
  await brightness.setOverride(null);

  expect(brightnessModule.setBrightnessAsync).not.toHaveBeenCalled();
});
