import { act, renderHook } from '@testing-library/react-native';

import { useVolumeKeyPaging } from '@/features/reader/hooks/useVolumeKeyPaging';
import { brightness } from '@/platform/brightness';
import { createVolumeKeys } from '@/platform/volumeKeys';
import { installAdapters } from '@/services/device';
import { useReadAloud } from '@/services/reading/readAloud';
import { setActiveSurface } from '@/services/reading/surface';
import { useSettings } from '@/services/settings';

import { brightnessModule, volumeKeysModule } from './support/readerHardwareModules';

test('brightness sets the level of the window', async () => {
  await brightness.setOverride(0.2);

  expect(brightnessModule.level).toBe(0.2);
});

test('brightness returns the window to the system level', async () => {
  await brightness.setOverride(null);

  expect(brightnessModule.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(1);
});

describe('volume key paging', () => {
  const turnPage = jest.fn(async () => undefined);

  beforeEach(() => {
    installAdapters({ volumeKeys: createVolumeKeys() });
    setActiveSurface({ turnPage });
    useSettings.setState({ volumeKeysPaging: true });
    useReadAloud.setState({ isPlaying: false });
  });

  test.each([
    ['down', 1],
    ['up', -1],
  ])('volume %s turns by %i', (key, expectedStep) => {
    renderHook(() => useVolumeKeyPaging(true));

    volumeKeysModule.emitKeyPress(key);

    expect(turnPage).toHaveBeenCalledWith(expectedStep);
  });

  test.each([
    ['read-aloud starts', () => useReadAloud.setState({ isPlaying: true })],
    ['the setting is disabled', () => useSettings.setState({ volumeKeysPaging: false })],
    ['the reader closes', (hook) => hook.unmount()],
  ])('releases the keys when %s', (_, applyChange) => {
    const hook = renderHook(() => useVolumeKeyPaging(true));

    act(() => applyChange(hook));

    expect(volumeKeysModule.listeners.size).toBe(0);
  });
});
