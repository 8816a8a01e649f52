import './support/hermesGlobals';
import './support/uiLibraries';

import { render, screen } from '@testing-library/react-native';

import { PrivacyGroup } from '@/features/settings/components/PrivacyGroup';
import { createPhoneDevice } from '@/platform/device';
import { installAdapters } from '@/services/device';
import { i18n } from '@/services/i18n';

test('the phone states that it has no analytics service', () => {
  installAdapters(createPhoneDevice());
  render(<PrivacyGroup />);
  return expect(screen.findByText(/nothing is recorded or sent/)).resolves.toBeOnTheScreen();
});

test.each([
  ['fr', 0, '0 livre'],
  ['pt', 0, '0 livro'],
  ['ig', 1, 'Akwụkwọ 1'],
  ['zh', 1, '1 本书'],
])('the plural rules of %s apply without Intl.Locale', (lng, count, expectedText) => {
  expect(i18n.t('library.bookCount', { count, lng })).toBe(expectedText);
});
