import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocatedExcerpt } from '@/books/search/locatedExcerpt';
import { Banner } from '@/components/Banner';
import { ExcerptRow } from '@/components/ExcerptRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import type { Book } from '@/services/library/books';
import { openPassage } from '@/services/reading/openPassage';
import type { SelectedPassage } from '@/services/reading/selection';
import { showErrorToast } from '@/services/toasts';

import { findMentions } from '../services/mentions';
import { cleanWord, removeClitic } from '../services/wordForms';
import { closeDictionarySheet } from '../store';

function openMention(book: Book, mention: LocatedExcerpt): void {
  closeDictionarySheet();
  openPassage(book, mention).catch(showErrorToast);
}

function MentionGroup({ book, title, mentions }: { book: Book; title: string; mentions: LocatedExcerpt[] }) {
  if (mentions.length === 0) return null;
  return (
    <View className="-mx-5">
      <Text role="heading" variant="label" color="primary" className="px-5">
        {title}
      </Text>
      {mentions.map((mention, index) => (
        <ExcerptRow key={index} {...mention} onPress={() => openMention(book, mention)} />
      ))}
    </View>
  );
}

export function MentionsSheet({ passage }: { passage: SelectedPassage }) {
  const { t } = useTranslation();
  const name = removeClitic(cleanWord(passage.translatedText ?? passage.text));
  const {
    value: mentions,
    hasFailed,
    reload,
  } = useAsyncValue(useCallback(() => findMentions(passage.book, name, passage.range.end), [passage, name]));
  return (
    <Sheet title={t('dictionary.mentions.title', { name })} onClose={closeDictionarySheet}>
      {hasFailed ? (
        <Banner
          variant="error"
          message={t('search.failedMessage')}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      ) : (
        <Text variant="label" color="secondary" aria-live="polite">
          {mentions
            ? t('dictionary.mentions.summary', { mentionCount: mentions.totalCount })
            : t('search.searching')}
        </Text>
      )}
      <MentionGroup
        book={passage.book}
        title={t('dictionary.mentions.first')}
        mentions={mentions?.first ?? []}
      />
      <MentionGroup
        book={passage.book}
        title={t('dictionary.mentions.latest')}
        mentions={mentions?.latest ?? []}
      />
    </Sheet>
  );
}
