import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Skeleton } from '@/components/Skeleton';

/** Shown in place of a list of rows that is loading or failed to load. */
export function LoadingState({ hasFailed, onRetry }: { hasFailed: boolean; onRetry(): void }) {
  const { t } = useTranslation();
  if (hasFailed) {
    return (
      <Banner
        variant="error"
        message={t('common.actionFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <View aria-busy className="gap-2">
      {Array.from({ length: 6 }, (_, index) => (
        <Skeleton key={index} className="h-11 rounded-input" />
      ))}
    </View>
  );
}
