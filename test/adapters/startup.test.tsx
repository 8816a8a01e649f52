import './support/hermesGlobals';
import './support/uiLibraries';
import '@/index';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry, AssetRegistry } from 'react-native';

const WAIT_OPTIONS = { timeout: 60_000 };

const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;

// The native host would run the registered component. The test renders it instead.
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerComponent: jest.fn() },
}));

// jest-expo gives every asset a size, so on Android expo-asset would treat the archive as a drawable.
beforeAll(() => {
  const metadata = { ...AssetRegistry.getAssetByID(1), width: undefined, height: undefined };
  AssetRegistry.getAssetByID.mockReturnValue(metadata);
});

test('the phone entry renders the empty library without logging an error', async () => {
  const errorSpy = jest.spyOn(console, 'error');
  const warningSpy = jest.spyOn(console, 'warn');
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByText('No books yet', {}, WAIT_OPTIONS)).toBeOnTheScreen();
  // Startup is complete when the hidden reader WebView is mounted.
  await screen.findByLabelText('Book page', { includeHiddenElements: true }, WAIT_OPTIONS);
  expect(errorSpy).not.toHaveBeenCalled();
  expect(warningSpy).not.toHaveBeenCalled();
});

test('the phone entry installs plural rules that work without Intl.Locale', () => {
  const rules = new Intl.PluralRules('en');

  expect([rules.select(1), rules.select(2)]).toEqual(['one', 'other']);
});
