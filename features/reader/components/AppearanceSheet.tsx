import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SettingsSwitchRow } from '@/components/SettingsGroup';
import { Sheet } from '@/components/Sheet';
import {
  findActiveBookPrefs,
  saveReadingPrefs,
  setBookOnlyPrefs,
  usePrefsStore,
  useReadingPrefs,
  type ReadingPrefs,
} from '@/services/reading/readingPrefs';
import { useReaderSession } from '@/services/reading/session';
import { useTranslatedText } from '@/services/reading/translatedText';
import { showErrorToast } from '@/services/toasts';

import { useFontSizePreload } from '../hooks/useFontSizePreload';
import { useReadingTheme } from '../hooks/useReadingTheme';
import { ChoiceRow, ScreenRows, SliderRow, SwitchRow, TypographyRows } from './PrefsRows';
import { ThemeSwatches } from './ThemeSwatches';

function changePrefs(changes: Partial<ReadingPrefs>): void {
  saveReadingPrefs(changes).catch(showErrorToast);
}

/** Shows only the rows that affect the open book. */
function BookPrefsRows() {
  const { t } = useTranslation();
  const prefs = useReadingPrefs();
  const isBookOnly = usePrefsStore((state) => findActiveBookPrefs(state) !== undefined);
  const manifest = useReaderSession(({ session }) => session?.manifest);
  const canReflow = useReaderSession(
    ({ session }) => session?.book.format === 'pdf' && session.book.hasTextLayer,
  );
  const isTranslated = useTranslatedText(({ translatedText }) => translatedText !== null);
  const fixedLayoutFlags =
    manifest?.format === 'epub'
      ? manifest.sections.map(({ isFixedLayout }) => isFixedLayout)
      : [!(canReflow && (prefs.isPdfReflowed || isTranslated))];
  return (
    <View className="-mx-4">
      <ChoiceRow name="layout" value={prefs.layout} onChange={changePrefs} />
      {canReflow && !isTranslated && (
        <SwitchRow name="isPdfReflowed" value={prefs.isPdfReflowed} onChange={changePrefs} />
      )}
      {fixedLayoutFlags.includes(false) && <TypographyRows prefs={prefs} onChange={changePrefs} />}
      {fixedLayoutFlags.includes(true) && <SliderRow name="zoom" value={prefs.zoom} onChange={changePrefs} />}
      <ScreenRows prefs={prefs} onChange={changePrefs} />
      <SettingsSwitchRow
        title={t('layout.bookOnly')}
        description={t('layout.bookOnlyDescription')}
        value={isBookOnly}
        onChange={(isEnabled) => void setBookOnlyPrefs(isEnabled).catch(showErrorToast)}
      />
    </View>
  );
}

export function AppearanceSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const themeName = useReadingTheme().name;
  useFontSizePreload();
  return (
    <Sheet title={t('reader.appearance')} height="short" hasScrim={false} onClose={onClose}>
      <ThemeSwatches value={themeName} onChange={(theme) => changePrefs({ theme })} />
      <BookPrefsRows />
    </Sheet>
  );
}
