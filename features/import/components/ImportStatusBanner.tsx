import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

import { useImportProgress } from '../hooks/useImportProgress';
import { openImportSheet, useImportSheet } from '../services/importSheet';

/** Reopens the closed import sheet while its batch is running or has unresolved files. */
export function ImportStatusBanner() {
  const { t } = useTranslation();
  const isSheetOpen = useImportSheet((state) => state.isOpen);
  const { counts, fraction, isRunning, hasDuplicates, hasFailures } = useImportProgress();
  if (isSheetOpen || !(isRunning || hasDuplicates || hasFailures)) return null;
  return (
    <Touchable
      onPress={openImportSheet}
      className="mx-2.5 my-2 min-h-11 flex-row items-center gap-3 rounded-row bg-primary-container px-4 py-2"
    >
      <View className="flex-1 gap-1.5">
        <Text variant="label" color={isRunning ? 'primary' : 'warning'}>
          {isRunning ? t('import.running', counts) : t('import.needsAttention')}
        </Text>
        {isRunning && <ProgressBar value={fraction} />}
      </View>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Touchable>
  );
}
