import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { OptionRow } from '@/components/OptionRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';

import { useImportProgress } from '../hooks/useImportProgress';
import {
  cancelImports,
  resolveAllDuplicates,
  resolveDuplicate,
  type ImportJob,
} from '../services/importQueue';
import { closeImportSheet, useImportSheet } from '../services/importSheet';
import { ImportJobRow } from './ImportJobRow';

/** A longer batch is shown in a virtualized list. */
const MAX_STATIC_ROW_COUNT = 6;

function ImportSheet() {
  const { t } = useTranslation();
  const { jobs, counts, fraction, isRunning, hasDuplicates } = useImportProgress();
  const [appliesToAll, setAppliesToAll] = useState(false);
  const isVirtualized = jobs.length > MAX_STATIC_ROW_COUNT;

  const renderJob = (job: ImportJob) => (
    <ImportJobRow
      key={job.id}
      job={job}
      onResolveDuplicate={(action) =>
        appliesToAll ? resolveAllDuplicates(action) : resolveDuplicate(job, action)
      }
    />
  );

  return (
    <Sheet
      title={t('import.title')}
      height={isVirtualized ? 'full' : 'content'}
      onClose={closeImportSheet}
      footer={
        <>
          {hasDuplicates && jobs.length > 1 && (
            <OptionRow
              role="checkbox"
              label={t('import.forAll')}
              isSelected={appliesToAll}
              onPress={() => setAppliesToAll(!appliesToAll)}
            />
          )}
          {isRunning ? (
            <View className="flex-row flex-wrap gap-2">
              <Button
                variant="secondary"
                label={t('import.cancel')}
                onPress={cancelImports}
                className="grow"
              />
              <Button
                variant="secondary"
                label={t('import.hide')}
                onPress={closeImportSheet}
                className="grow"
              />
            </View>
          ) : (
            <Button label={t('common.done')} onPress={closeImportSheet} />
          )}
        </>
      }
    >
      <View className={`gap-2 ${isVirtualized ? 'px-5 pb-2' : ''}`}>
        <Text variant="label" color="secondary">
          {t('import.progress', counts)}
        </Text>
        <ProgressBar value={fraction} accessibilityLabel={t('import.title')} />
      </View>
      {isVirtualized ? (
        <FlashList
          data={jobs}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderJob(item)}
          contentContainerStyle={{ paddingHorizontal: 20 }}
        />
      ) : (
        <View>{jobs.map(renderJob)}</View>
      )}
    </Sheet>
  );
}

export function ImportSheetLayer() {
  return useImportSheet((state) => state.isOpen) ? <ImportSheet /> : null;
}
