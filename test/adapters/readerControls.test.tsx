import './support/uiLibraries';

import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { getAdapter, installAdapters } from '@/services/device';
import { useIsReaderFocused } from '@/services/reading/readerFocus';

import {
  changePrefs,
  INITIAL_PAGE_INDEX,
  loadNativeView,
  nativeView,
  openPdf,
  runAction,
  setUpReader,
} from './support/readerHarness';
import { keepAwakeModule } from './support/systemModules';

// Saving a position would wait for the converter page, which this file does not mount.
jest.mock('@/services/reading/progress');

setUpReader();

async function openScan() {
  await openPdf({ hasTextLayer: false });
  await loadNativeView();
}

function leaveReader() {
  return runAction(() => useIsReaderFocused.setState(false));
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await runAction(() => fireEvent.press(button));
}

describe('with a screen reader', () => {
  beforeEach(() => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
    return openScan();
  });
  afterEach(() => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false));

  test.each([
    ['Next page', 1],
    ['Previous page', -1],
  ])('"%s" turns by %i', async (name, step) => {
    await pressButton(name);

    expect(nativeView.goToPage).toHaveBeenCalledWith(INITIAL_PAGE_INDEX + step);
  });

  test('a page turn is announced', async () => {
    await pressButton('Next page');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('6 of 10');
  });

  test('the scrubber jumps on a value change without a drag', async () => {
    await pressButton('Show or hide the toolbars');

    await runAction(() => fireEvent(screen.getByLabelText('Position in the book'), 'valueChange', 8));

    expect(nativeView.goToPage).toHaveBeenCalledWith(8);
  });
});

describe('brightness', () => {
  const setOverride = jest.fn(async () => undefined);

  beforeEach(async () => {
    installAdapters({ brightness: { setOverride } });
    await openScan();
    await changePrefs({ brightness: 30 });
  });

  test('is applied in the reader', () => {
    expect(setOverride).toHaveBeenLastCalledWith(0.3);
  });

  test('is restored when the reader loses focus', async () => {
    await leaveReader();

    expect(setOverride).toHaveBeenLastCalledWith(null);
  });

  test('is restored when the app leaves the foreground', () => {
    const [emitForegroundState] = getAdapter('lifecycle').addListener.mock.lastCall;

    emitForegroundState(false);

    expect(setOverride).toHaveBeenLastCalledWith(null);
  });
});

describe('keep-awake', () => {
  beforeEach(async () => {
    await openScan();
    await changePrefs({ keepsScreenAwake: true });
  });

  test('holds a wake lock in the reader', () => {
    expect(keepAwakeModule.activeTags.size).toBe(1);
  });

  test('releases the wake lock when the reader loses focus', async () => {
    await leaveReader();

    expect(keepAwakeModule.activeTags.size).toBe(0);
  });
});
