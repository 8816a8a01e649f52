import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useBook } from '@/services/library/books';
import { navigation, type StackParamList } from '@/services/navigation';

import { BookTranslator } from '../components/BookTranslator';
import { ModelGroup } from '../components/ModelGroup';
import { TranslationGroup } from '../components/TranslationGroup';
import { useTranslationStore } from '../services/translations';

/** Translates the book in its route. Without one, it lists the translations of every book. */
export function TranslateScreen() {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<StackParamList, 'Translate'>>();
  const book = useBook(params?.bookId ?? null);
  const translations = useTranslationStore((state) => state.translations);
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <HeaderCard
        title={t(book ? 'translate.title' : 'translate.manage')}
        subtitle={t('translate.subtitle')}
        onBack={() => navigation.goBack()}
      />
      <ScrollView contentContainerClassName="w-full max-w-2xl grow gap-2.5 self-center p-2.5">
        {book ? (
          <BookTranslator key={book.id} book={book} />
        ) : (
          <>
            <TranslationGroup translations={translations} showsBookTitles />
            <ModelGroup />
          </>
        )}
        <Text
          variant="caption"
          color="tertiary"
          className="px-4 py-2 text-center"
          style={{ marginBottom: bottom }}
        >
          {t('translate.credit')}
        </Text>
      </ScrollView>
    </Screen>
  );
}
