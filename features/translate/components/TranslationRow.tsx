import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { SettingsRow } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useBook } from '@/services/library/books';
import { showErrorToast } from '@/services/toasts';

import { usePairFormatter } from '../hooks/usePairFormatter';
import { findRoute } from '../services/catalog';
import { deleteTranslation } from '../services/deletion';
import { pauseTranslation, resumeTranslation, useJobStatus } from '../services/jobs';
import { useInstalledPacks } from '../services/packs';
import { openTranslation } from '../services/translatedView';
import { isInProgress, type Translation } from '../services/translations';
import { RouteStepRow } from './RouteStepRow';

function JobDetails({ translationId }: { translationId: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const status = useJobStatus((state) => state.status);
  if (status?.translationId !== translationId) return null;
  const { chapterLabel, remainingSeconds } = status;
  const timeLeft =
    remainingSeconds !== null &&
    t('translate.timeLeft', { duration: formatDuration(Math.max(remainingSeconds, 60)) });
  return (
    <Text variant="caption" color="secondary" numberOfLines={1}>
      {[timeLeft, chapterLabel].filter(Boolean).join(' · ')}
    </Text>
  );
}

export function TranslationRow({
  translation,
  showsBookTitle,
}: {
  translation: Translation;
  showsBookTitle: boolean;
}) {
  const { t } = useTranslation();
  const { formatBytes, formatPercent } = useFormatters();
  const { id, bookId, sourceLanguage, targetLanguage, state, progress, sizeBytes } = translation;
  const name = usePairFormatter()({ source: sourceLanguage, target: targetLanguage });
  const book = useBook(bookId);
  const installedPacks = useInstalledPacks();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (!book) return null;

  const size = formatBytes(sizeBytes);
  const isStopped = state === 'paused' || state === 'failed';
  const route = isStopped ? findRoute(sourceLanguage, targetLanguage) : null;
  const missingSteps = route?.filter(({ pack }) => installedPacks[pack.id] === undefined) ?? [];
  return (
    <View testID="translation-row">
      <SettingsRow>
        <View className="flex-row items-center gap-2">
          <View className="flex-1 gap-0.5">
            {showsBookTitle && <Text numberOfLines={2}>{book.title}</Text>}
            <Text variant="item-title">{name}</Text>
            <Text variant="caption" color={state === 'failed' ? 'error' : 'secondary'}>
              {[t(`translate.states.${state}`), formatPercent(progress), size].join(' · ')}
            </Text>
          </View>
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={t('translate.deleteTranslation', { name })}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </View>
        {state !== 'done' && <ProgressBar value={progress} accessibilityLabel={name} />}
        <JobDetails translationId={id} />
        {state === 'failed' && (
          <Text role="alert" variant="caption" color="error">
            {t('translate.failure')}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-2">
          {isInProgress(translation) && (
            <Button
              isCompact
              variant="secondary"
              className="grow"
              icon="pause"
              label={t('translate.pause')}
              onPress={() => pauseTranslation(id).catch(showErrorToast)}
            />
          )}
          {isStopped && (
            <Button
              isCompact
              variant="secondary"
              className="grow"
              icon="play"
              label={t('translate.resume')}
              disabled={missingSteps.length > 0}
              onPress={() => resumeTranslation(id).catch(showErrorToast)}
            />
          )}
          <Button
            isCompact
            className="grow"
            icon="book-outline"
            label={t('translate.read')}
            disabled={sizeBytes === 0}
            onPress={() => openTranslation(book, translation).catch(showErrorToast)}
          />
        </View>
      </SettingsRow>
      {missingSteps.map((step) => (
        <RouteStepRow key={step.source} step={step} />
      ))}
      {isConfirmingDeletion && (
        <Dialog
          isDestructive
          title={t('translate.deleteTranslationTitle')}
          message={t('translate.deleteTranslationMessage', { size })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteTranslation(translation).catch(showErrorToast)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </View>
  );
}
