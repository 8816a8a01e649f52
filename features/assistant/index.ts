import type { FeatureDescriptor } from '@/services/features';
import type { Book } from '@/services/library/books';
import { navigation } from '@/services/navigation';

import { KeysGroup } from './components/KeysGroup';
import { AssistantScreen } from './screens/AssistantScreen';
import type { Selection } from './services/requests';
import { deleteConversation, updateConversation } from './store';

const ACTION = { icon: 'sparkles-outline', labelKey: 'assistant.action' } as const;

function openAssistant(book: Book, selection: Selection | null = null): void {
  updateConversation(book.id, { selection });
  navigation.navigate('Assistant', { bookId: book.id });
}

export const assistantFeature: FeatureDescriptor = {
  screens: [{ name: 'Assistant', Screen: AssistantScreen }],
  selectionActions: [
    {
      ...ACTION,
      order: 50,
      isAvailable: ({ text }) => text !== '',
      onPress: ({ book, text, range }) => openAssistant(book, { text, range }),
    },
  ],
  readerMenuActions: [{ ...ACTION, order: 60, onPress: ({ book }) => openAssistant(book) }],
  bookActions: [{ ...ACTION, order: 20, gradient: 'violet', onPress: (book) => openAssistant(book) }],
  settingsGroups: [{ order: 60, Group: KeysGroup }],
  bookCleanupTasks: [deleteConversation],
};
