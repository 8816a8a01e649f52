import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useFormatters } from '@/hooks/useFormatters';
import { isStorageFullError } from '@/utils/codedError';

import type { RestoreMode } from '../services/applyBackup';
import {
  confirmRestore,
  dismissJob,
  isCancellable,
  useBackupJob,
  type BackupJob,
} from '../services/backupJob';
import { BackupError } from '../services/format';
import { EXPORT_STEPS, RESTORE_STEPS, type BackupStep } from '../services/operation';
import { RestoreOptions } from './RestoreOptions';
import { StepList } from './StepList';

function FailureBanner({ error, isCommitted }: { error: unknown; isCommitted?: boolean }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  if (isCommitted) return <Banner message={t('backup.errors.unfinished')} />;
  const fallbackReason = t(isStorageFullError(error) ? 'common.storageFull' : 'common.actionFailed');
  const reason =
    error instanceof BackupError
      ? t(`backup.errors.${error.code}`, { size: formatBytes(Number(error.detail ?? 0)) })
      : fallbackReason;
  return <Banner variant="error" message={`${reason} ${t('backup.unchanged')}`} />;
}

function JobSheet({ job }: { job: BackupJob }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const steps: readonly BackupStep[] = job.operation === 'export' ? EXPORT_STEPS : RESTORE_STEPS;
  return (
    <Sheet
      title={t(job.status === 'restored' ? 'backup.restored' : `backup.operations.${job.operation}`)}
      onClose={dismissJob}
      footer={
        <>
          {job.status === 'running' && (
            <Button
              variant="secondary"
              label={t('common.cancel')}
              disabled={!isCancellable(job.step)}
              onPress={dismissJob}
            />
          )}
          {job.status === 'confirming' && (
            <Button
              variant={mode === 'replace' ? 'destructive' : 'primary'}
              label={t(`backup.modes.${mode}.action`)}
              onPress={() => confirmRestore(job.backup, mode)}
            />
          )}
          {(job.status === 'restored' || job.status === 'failed') && (
            <Button label={t('common.done')} onPress={dismissJob} />
          )}
        </>
      }
    >
      {job.status === 'running' && (
        <StepList steps={steps} activeIndex={steps.indexOf(job.step)} fraction={job.fraction} />
      )}
      {job.status === 'confirming' && (
        <RestoreOptions backup={job.backup} losses={job.losses} mode={mode} onChangeMode={setMode} />
      )}
      {job.status === 'restored' && <StepList steps={steps} activeIndex={steps.length} />}
      {job.status === 'failed' && <FailureBanner error={job.error} isCommitted={job.isCommitted} />}
    </Sheet>
  );
}

export function BackupJobSheet() {
  const job = useBackupJob((state) => state.job);
  return job && <JobSheet job={job} />;
}
