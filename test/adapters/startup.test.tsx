import './support/hermesGlobals';
import './support/uiLibraries';
import '@/index';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { assetModule } from './support/systemModules';

const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;

// The native host would run the registered component. The test renders it instead.
jest.mock('react-native/Libraries/ReactNative/AppRegistry', () => ({
  AppRegistry: { registerComponent: jest.fn() },
}));

test('the phone entry renders the empty library without logging an error', async () => {
  const errorSpy = jest.spyOn(console, 'error');
  const warningSpy = jest.spyOn(console, 'warn');
  // The library must not wait for the runtime archive, so its download stays pending.
  assetModule.downloadAsync.mockReturnValue(new Promise(() => {}));
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByText('No books yet', {}, { timeout: 30_000 })).toBeOnTheScreen();
  expect(errorSpy).not.toHaveBeenCalled();
  expect(warningSpy).not.toHaveBeenCalled();
});

test('the phone entry installs plural rules that work without Intl.Locale', () => {
  const rules = new Intl.PluralRules('en');

  expect([rules.select(1), rules.select(2)]).toEqual(['one', 'other']);
});
