import { setImmediate as flushPromises } from 'node:timers/promises';

import { AppState, BackHandler } from 'react-native';

import { backButton } from '@/platform/backButton';
import { haptics } from '@/platform/haptics';
import { lifecycle } from '@/platform/lifecycle';
import { localization } from '@/platform/localization';
import { random } from '@/platform/random';
import { wakeLock } from '@/platform/wakeLock';

import { hapticsModule, keepAwakeModule, localizationModule } from './support/systemModules';

test('backButton calls the handler and consumes the press', () => {
  const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
  const handler = jest.fn();
  backButton.addHandler(handler);
  const [, emitPress] = addListenerSpy.mock.lastCall;

  const isConsumed = emitPress();

  expect(handler).toHaveBeenCalledTimes(1);
  expect(isConsumed).toBe(true);
});

test.each([
  ['selection', 'selectionAsync', []],
  ['light', 'impactAsync', ['light']],
  ['medium', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['error', 'notificationAsync', ['error']],
])('haptics plays "%s" through %s', (effect, method, expectedArguments) => {
  haptics.playEffect(effect);

  expect(hapticsModule[method]).toHaveBeenCalledWith(...expectedArguments);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('lifecycle reports the state "%s" as isForeground %s', (state, isForeground) => {
  const listener = jest.fn();
  lifecycle.addListener(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(isForeground);
});

test('localization returns language tags in order of preference', () => {
  localizationModule.getLocales.mockReturnValueOnce([{ languageTag: 'ig-NG' }, { languageTag: 'en-GB' }]);

  expect(localization.getLanguageTags()).toEqual(['ig-NG', 'en-GB']);
});

test('random creates a UUID', () => {
  expect(random.createUuid()).toMatch(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);
});

describe('wakeLock', () => {
  beforeEach(() => keepAwakeModule.activeTags.clear());

  test('releases a lock whose activation is still pending', async () => {
    const releaseLock = wakeLock.acquireLock('import');

    releaseLock();
    await flushPromises();

    expect(keepAwakeModule.activeTags.size).toBe(0);
  });

  test('keeps a second lock with the same tag when the first is released', async () => {
    const releaseFirstLock = wakeLock.acquireLock('import');
    wakeLock.acquireLock('import');

    releaseFirstLock();
    await flushPromises();

    expect(keepAwakeModule.activeTags.size).toBe(1);
  });
});
