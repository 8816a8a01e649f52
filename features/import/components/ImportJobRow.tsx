import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { BookCover } from '@/components/Cover';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text, type ContentColor } from '@/components/Text';
import { useTheme } from '@/components/theme';
import { useBook } from '@/services/library/books';

import { formatImportFailure } from '../services/importFailure';
import { retryJob, type DuplicateAction, type ImportJob, type ImportJobState } from '../services/importQueue';

const STATUS_STYLES: Record<ImportJobState['status'], { icon: IconName; color: ContentColor }> = {
  queued: { icon: 'time-outline', color: 'tertiary' },
  converting: { icon: 'book-outline', color: 'primary' },
  done: { icon: 'checkmark-circle', color: 'success' },
  duplicate: { icon: 'copy-outline', color: 'warning' },
  skipped: { icon: 'play-skip-forward-outline', color: 'tertiary' },
  canceled: { icon: 'close-circle-outline', color: 'tertiary' },
  failed: { icon: 'alert-circle-outline', color: 'error' },
};

interface ImportJobRowProps {
  job: ImportJob;
  onResolveDuplicate(action: DuplicateAction): void;
}

export function ImportJobRow({ job, onResolveDuplicate }: ImportJobRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { state, request } = job;
  const book = useBook('bookId' in state ? state.bookId : null);
  const { icon, color } = STATUS_STYLES[state.status];
  return (
    <View testID="import-row" className="gap-2 py-2">
      <View className="min-h-[60px] flex-row items-center gap-3">
        <View className="w-11 items-center">
          {book ? (
            <BookCover book={book} width={40} />
          ) : (
            <View className="h-11 w-11 items-center justify-center rounded-input bg-primary-container">
              <Icon name={icon} color={color} />
            </View>
          )}
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="item-title" numberOfLines={2}>
            {request.file.name}
          </Text>
          <Text variant="caption" color={color}>
            {state.status === 'failed'
              ? formatImportFailure(state.failure, t)
              : t(`import.status.${state.status}`)}
          </Text>
        </View>
        {state.status === 'converting' && <ActivityIndicator aria-hidden color={colors.primary} />}
        {state.status === 'done' && <Icon name={icon} color={color} />}
        {state.status === 'failed' && state.failure.isRetryable && (
          <IconButton
            icon="refresh"
            color="primary"
            label={t('common.retry')}
            onPress={() => retryJob(job)}
          />
        )}
      </View>
      {state.status === 'duplicate' && (
        <View className="flex-row flex-wrap gap-2 pl-14">
          <Button
            isCompact
            variant="secondary"
            label={t('import.skip')}
            onPress={() => onResolveDuplicate('skip')}
            className="grow"
          />
          <Button
            isCompact
            variant="secondary"
            label={t('import.keepBoth')}
            onPress={() => onResolveDuplicate('keepBoth')}
            className="grow"
          />
        </View>
      )}
    </View>
  );
}
