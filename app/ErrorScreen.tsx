import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { RecoveryScreen } from '@/features/backup';
import { isDamagedDatabaseError } from '@/services/database/snapshots';
import { CodedError } from '@/utils/codedError';

export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  if (isDamagedDatabaseError(error)) return <RecoveryScreen onRestart={resetErrorBoundary} />;
  const isNewerDatabase = error instanceof CodedError && error.code === 'newerDatabase';
  return (
    <Screen>
      <EmptyState
        illustration="alert-circle-outline"
        title={t('app.errorTitle')}
        message={t(isNewerDatabase ? 'app.newerDatabase' : 'app.errorMessage')}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
