// This import starts the app, so it precedes the others.
import { addPreparedBook, callFromReaderPage, mountApp, selectPageText } from './support/wholeApp';

import { act, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getWarnings } from 'react-native-css-interop/test';

import { themeColors, typography } from '@/constants/tokens';
import { files } from '@/platform/files';
import { usePrefsStore } from '@/services/reading/readingPrefs';
import { saveSetting } from '@/services/settings';

const errorSpy = jest.spyOn(console, 'error');
const warningSpy = jest.spyOn(console, 'warn');

configure({ asyncUtilTimeout: 20_000 });

// Stores update whenever a native call returns, which `act` cannot enclose.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(mountApp);

afterEach(() => {
  expect(errorSpy).not.toHaveBeenCalled();
  expect(warningSpy).not.toHaveBeenCalled();
  // Each key is a rendered class name that has no effect on a phone.
  expect([...getWarnings().keys()]).toEqual([]);
});

async function openReader() {
  await addPreparedBook('Moby-Dick');
  fireEvent.press(await screen.findByRole('button', { name: /^Moby-Dick/ }));
  // The reader's route covers the tabs once the first page has painted.
  await waitFor(() => expect(screen.queryAllByText('Discover').length).toBe(0));
}

/** Returns the style of each stack screen, from the bottom one to the top one. */
function listStatusBarStyles() {
  return screen.root.findAllByType('RNSScreen').flatMap(({ props }) => props.statusBarStyle ?? []);
}

test('the phone entry shows the empty library', async () => {
  expect(await screen.findByText('No books yet')).toBeOnTheScreen();
});

test('class names resolve to the typography and the colors of the theme', () => {
  expect(screen.getByText('Settings')).toHaveStyle({
    fontSize: typography.tab.size,
    color: themeColors.light.tertiary,
  });
});

test.each([
  ['Discover', 'A Short Guide to Leafkeep'],
  ['Stats', 'Current streak'],
  ['Settings', 'Appearance'],
])('the %s tab shows its content', async (name, expectedText) => {
  fireEvent.press(screen.getByRole('tab', { name }));

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

test('the reader shows its toolbar after a tap on the page', async () => {
  await openReader();

  await callFromReaderPage('reportCenterTap');

  expect(await screen.findByRole('button', { name: 'Contents' })).toBeOnTheScreen();
});

test('a selection on the page shows the selection toolbar', async () => {
  await openReader();

  await selectPageText();

  expect(await screen.findByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

test('a dark theme gives the tabs a light status bar', async () => {
  await act(() => saveSetting('uiTheme', 'dark'));

  expect(listStatusBarStyles()).toEqual(['light']);
});

test('a dark reading theme gives only the reader a light status bar', async () => {
  await openReader();

  act(() => usePrefsStore.setState(({ defaults }) => ({ defaults: { ...defaults, theme: 'dark' } })));

  expect(listStatusBarStyles()).toEqual(['dark', 'light']);
});

test('a remount in a live process keeps the staged files', async () => {
  await files.writeFile('staging/clip.wav', '');

  screen.unmount();
  await mountApp();

  expect(await files.hasPath('staging/clip.wav')).toBe(true);
});

test('the phone entry installs plural rules that work without Intl.Locale', () => {
  const rules = new Intl.PluralRules('en');

  expect([rules.select(1), rules.select(2)]).toEqual(['one', 'other']);
});
