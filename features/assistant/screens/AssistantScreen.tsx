import { useRoute, type RouteProp } from '@react-navigation/native';
import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BookCover } from '@/components/Cover';
import { EmptyState } from '@/components/EmptyState';
import { HeaderCard } from '@/components/HeaderCard';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useBook, type Book } from '@/services/library/books';
import { navigation, type StackParamList } from '@/services/navigation';

import { Composer } from '../components/Composer';
import { ExchangeView } from '../components/ExchangeView';
import { Starters } from '../components/Starters';
import { runTask } from '../services/conversation';
import { updateConversation, useConversation } from '../store';

function Introduction({ book }: { book: Book }) {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  if (isCompactHeight) return <Text color="secondary">{t('assistant.introMessage')}</Text>;
  return (
    <View className="grow items-center justify-center gap-2 py-4">
      <BookCover book={book} width={88} />
      <Text role="heading" variant="sheet-title" className="pt-3 text-center">
        {t('assistant.introTitle')}
      </Text>
      <Text color="secondary" className="max-w-sm text-center">
        {t('assistant.introMessage')}
      </Text>
    </View>
  );
}

function Thread({ book }: { book: Book }) {
  const { exchanges, selection, isLimitedToReadText } = useConversation(book.id);
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const latestExchange = exchanges.at(-1);
  const isBusy = latestExchange?.state.status === 'running' || latestExchange?.state.status === 'confirming';

  function askQuestion(question: string): void {
    updateConversation(book.id, { selection: null });
    void runTask(book, {
      type: 'question',
      scope: isLimitedToReadText ? 'read' : 'book',
      question,
      selection,
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-4 p-4"
        onContentSizeChange={() => {
          if (selection || !latestExchange) scrollRef.current?.scrollToEnd({ animated: false });
        }}
      >
        {!latestExchange && <Introduction book={book} />}
        {exchanges.map((exchange) => (
          <View
            key={exchange.id}
            onLayout={({ nativeEvent }) => {
              if (exchange === latestExchange && !selection)
                scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - 8 });
            }}
          >
            <ExchangeView book={book} exchange={exchange} isLatest={exchange === latestExchange} />
          </View>
        ))}
        {!isBusy && <Starters book={book} onAsk={askQuestion} />}
      </ScrollView>
      <Composer bookId={book.id} isBusy={isBusy} onAsk={askQuestion} />
    </>
  );
}

export function AssistantScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const book = useBook(useRoute<RouteProp<StackParamList, 'Assistant'>>().params.bookId);
  return (
    <Screen>
      <HeaderCard title={t('assistant.title')} subtitle={book?.title} onBack={() => navigation.goBack()} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, marginBottom: bottom }}>
        <View className="w-full max-w-2xl flex-1 self-center">
          {book?.hasTextLayer ? (
            <Thread book={book} />
          ) : (
            <EmptyState
              illustration="image-outline"
              title={t('assistant.noTextTitle')}
              message={t('assistant.noTextMessage')}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
