import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { fontFamilies } from '@/constants/tokens';
import { copyText } from '@/services/clipboard';
import type { Book } from '@/services/library/books';
import { openPassage } from '@/services/reading/openPassage';
import { showErrorToast } from '@/services/toasts';

import type { AiAnswer, Citation } from '../services/types';

const QUOTE_STYLE = { fontFamily: fontFamilies.serif, fontWeight: '400', lineHeight: 21 } as const;

function CitationCard({ book, citation, isQuote }: { book: Book; citation: Citation; isQuote: boolean }) {
  const { t } = useTranslation();
  const pageName = t('assistant.page', { pageLabel: citation.pageLabel });
  return (
    <Touchable
      testID="citation"
      accessibilityHint={t('assistant.openPassage')}
      onPress={() => openPassage(book, citation).catch(showErrorToast)}
      className="gap-1 rounded-input border border-divider bg-surface p-3"
    >
      <View className="flex-row items-center justify-between">
        <Text variant="label" color="primary">
          {isQuote ? pageName : `[${citation.number}] ${pageName}`}
        </Text>
        <Icon name="chevron-forward" size={16} color="primary" />
      </View>
      <Text variant="label" numberOfLines={isQuote ? undefined : 2} style={QUOTE_STYLE}>
        {citation.text}
      </Text>
    </Touchable>
  );
}

/** Draws `answer` in Text elements only, so that its markup and addresses have no effect. */
export function AnswerView({ book, answer }: { book: Book; answer: AiAnswer }) {
  const { t } = useTranslation();
  const { text, citations, isTruncated } = answer;
  const isQuote = text === '';
  const copyAnswer = () =>
    copyText(text || citations.map((citation) => citation.text).join('\n\n')).catch(showErrorToast);
  return (
    <>
      <Text selectable testID="answer" className="font-normal">
        {isQuote ? t('assistant.quotesNotice') : text}
      </Text>
      {isTruncated && (
        <Text variant="label" color="warning">
          {t('assistant.truncated')}
        </Text>
      )}
      {citations.map((citation) => (
        <CitationCard key={citation.number} book={book} citation={citation} isQuote={isQuote} />
      ))}
      <Button
        isCompact
        variant="text"
        icon="copy-outline"
        label={t('annotations.copy')}
        onPress={copyAnswer}
        className="-mb-2 -ml-3 self-start"
      />
    </>
  );
}
