import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useFormatters } from '@/hooks/useFormatters';
import { findLatestSnapshot, type Snapshot } from '@/services/database/snapshots';

import { recoverDatabase } from '../services/recovery';

/** Asks for consent before a damaged database is replaced. */
export function RecoveryScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [snapshot, setSnapshot] = useState<Snapshot | null>();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  useEffect(() => void findLatestSnapshot().then(setSnapshot), []);
  if (snapshot === undefined) return null;

  function startRecovery(): void {
    setStatus('running');
    recoverDatabase(snapshot ?? null).then(onRestart, () => setStatus('failed'));
  }

  return (
    <Screen>
      <EmptyState
        illustration="medkit-outline"
        title={t('backup.recovery.title')}
        message={
          snapshot
            ? t('backup.recovery.fromSnapshot', { date: formatDate(snapshot.createdAt) })
            : t('backup.recovery.withoutSnapshot')
        }
      >
        {status === 'failed' && <Banner variant="error" message={t('backup.recovery.failed')} />}
        <Button label={t('backup.recovery.action')} disabled={status === 'running'} onPress={startRecovery} />
        <Button
          variant="text"
          label={t('common.retry')}
          disabled={status === 'running'}
          onPress={onRestart}
        />
      </EmptyState>
    </Screen>
  );
}
