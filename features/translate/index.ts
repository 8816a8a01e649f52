import { TRANSLATIONS_ROOT } from '@/books/storageLayout';
import { getAdapter } from '@/services/device';
import type { FeatureDescriptor } from '@/services/features';
import type { Book } from '@/services/library/books';
import { navigation } from '@/services/navigation';

import { openSelectionSheet, SelectionSheet } from './components/SelectionSheet';
import { TranslationSettings } from './components/TranslationSettings';
import { ViewModeBar } from './components/ViewModeBar';
import { TranslateScreen } from './screens/TranslateScreen';
import { translationRecordType } from './services/backupRecords';
import { deleteBookTranslations } from './services/deletion';
import { resumeInterruptedJobs } from './services/jobs';
import { loadInstalledPacks, PACKS_ROOT } from './services/packs';
import { startTranslatedSpeech } from './services/translatedSpeech';
import { startTranslatedView } from './services/translatedView';
import { loadTranslations } from './services/translations';

const ACTION = { icon: 'language-outline', labelKey: 'translate.title' } as const;

function openTranslateScreen(book: Book): void {
  navigation.navigate('Translate', { bookId: book.id });
}

async function startTranslationServices(): Promise<void> {
  startTranslatedView();
  startTranslatedSpeech();
  await Promise.all([loadTranslations(), loadInstalledPacks()]);
  await resumeInterruptedJobs();
}

async function getStoredByteCount(): Promise<number> {
  const files = getAdapter('files');
  return (await files.getSize(TRANSLATIONS_ROOT)) + (await files.getSize(PACKS_ROOT));
}

export const translateFeature: FeatureDescriptor = {
  screens: [{ name: 'Translate', Screen: TranslateScreen }],
  bookActions: [{ ...ACTION, order: 10, gradient: 'teal', onPress: openTranslateScreen }],
  readerMenuActions: [{ ...ACTION, order: 40, onPress: ({ book }) => openTranslateScreen(book) }],
  selectionActions: [{ ...ACTION, order: 45, onPress: openSelectionSheet }],
  readerOverlays: [SelectionSheet],
  readerDockedBars: [ViewModeBar],
  settingsGroups: [{ order: 40, Group: TranslationSettings }],
  storageCategories: [
    {
      labelKey: 'translate.manage',
      getByteCount: getStoredByteCount,
      openManager: () => navigation.navigate('Translate'),
    },
  ],
  backupRecordTypes: [translationRecordType],
  bookCleanupTasks: [deleteBookTranslations],
  startupTasks: [startTranslationServices],
};
