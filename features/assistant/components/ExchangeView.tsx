import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { Book } from '@/services/library/books';

import { useProviderName } from '../hooks/useProviderName';
import { runTask } from '../services/conversation';
import type { AiErrorCode } from '../services/types';
import type { Exchange } from '../store';
import { AnswerView } from './AnswerView';
import { ConfirmationSheet } from './ConfirmationSheet';
import { KeySheet } from './KeySheet';

const SETTINGS_ERROR_CODES: AiErrorCode[] = ['keyMissing', 'keyRejected', 'modelUnavailable'];

interface ExchangeProps {
  book: Book;
  exchange: Exchange;
}

function RemedyButton({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Button isCompact variant="secondary" label={label} onPress={onPress} className="border border-divider" />
  );
}

function Remedies({ book, exchange: { task, providerId, state } }: ExchangeProps) {
  const { t } = useTranslation();
  const [isEditingKey, setIsEditingKey] = useState(false);
  const errorCode = state.status === 'failed' ? state.errorCode : null;
  const hasNoCitations = state.status === 'answered' && state.answer.citations.length === 0;
  return (
    <>
      {hasNoCitations && task.type === 'question' && task.scope === 'read' && (
        <RemedyButton
          label={t('assistant.searchWholeBook')}
          onPress={() => runTask(book, { ...task, scope: 'book' })}
        />
      )}
      {errorCode && SETTINGS_ERROR_CODES.includes(errorCode) && (
        <RemedyButton label={t('assistant.editKey')} onPress={() => setIsEditingKey(true)} />
      )}
      {errorCode === 'offline' && (
        <RemedyButton label={t('assistant.useDefault')} onPress={() => runTask(book, task, 'default')} />
      )}
      {(errorCode || state.status === 'cancelled') && (
        <RemedyButton label={t('common.retry')} onPress={() => runTask(book, task)} />
      )}
      {isEditingKey && providerId !== 'default' && (
        <KeySheet providerId={providerId} onClose={() => setIsEditingKey(false)} />
      )}
    </>
  );
}

function Outcome({ book, exchange: { task, providerId, state, controller } }: ExchangeProps) {
  const { t } = useTranslation();
  switch (state.status) {
    case 'confirming':
      return (
        providerId !== 'default' && (
          <ConfirmationSheet
            providerId={providerId}
            request={state.request}
            onConfirm={state.onConfirm}
            onCancel={() => controller.abort()}
          />
        )
      );
    case 'running':
      return (
        <>
          <View className="flex-row items-center gap-2">
            <ActivityIndicator aria-hidden className="text-primary" />
            <Text color="secondary">{t('assistant.working')}</Text>
          </View>
          {state.progress > 0 && (
            <ProgressBar value={state.progress} accessibilityLabel={t('assistant.working')} />
          )}
          <RemedyButton label={t('common.cancel')} onPress={() => controller.abort()} />
        </>
      );
    case 'cancelled':
      return <Text color="secondary">{t('assistant.cancelled')}</Text>;
    case 'failed':
      return (
        <Text role="alert" color="error">
          {t(`assistant.errors.${state.errorCode}`)}
        </Text>
      );
    case 'answered':
      if (state.answer.text !== '' || state.answer.citations.length > 0)
        return <AnswerView book={book} answer={state.answer} />;
      return (
        <Text className="font-normal">
          {t(`assistant.nothingFound.${task.type === 'summary' ? 'summary' : task.scope}`)}
        </Text>
      );
  }
}

/** The bubble of the user's task and the bubble of its outcome. */
export function ExchangeView({ book, exchange, isLatest }: ExchangeProps & { isLatest: boolean }) {
  const { t } = useTranslation();
  const providerName = useProviderName(exchange.providerId);
  const { task } = exchange;
  return (
    <View className="gap-3">
      <View className="max-w-[85%] gap-1 self-end rounded-button rounded-br-corner bg-primary px-3.5 py-2.5">
        {task.type === 'question' && task.selection && (
          <Text variant="label" color="on-primary" numberOfLines={3} className="font-normal italic">
            {task.selection.text}
          </Text>
        )}
        <Text selectable color="on-primary">
          {task.type === 'question' ? task.question : t(`assistant.summarize.${task.scope}`)}
        </Text>
      </View>
      <View
        aria-live="polite"
        className="w-[85%] gap-2 rounded-button rounded-bl-corner border border-divider bg-surface-variant p-3"
      >
        <Text variant="label" color="secondary">
          {providerName}
        </Text>
        <Outcome book={book} exchange={exchange} />
        {isLatest && <Remedies book={book} exchange={exchange} />}
      </View>
    </View>
  );
}
