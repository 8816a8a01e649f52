import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useFormatters } from '@/hooks/useFormatters';
import { trackActiveWork } from '@/services/activeWork';
import { getAdapter } from '@/services/device';
import { describeActionError, showErrorToast } from '@/services/toasts';

import {
  deleteDictionary,
  listImportedDictionaries,
  type ImportedDictionary,
} from '../services/importedDictionaries';
import { MAX_DEFINITIONS_BYTES, MAX_INDEX_BYTES } from '../services/stardictFiles';
import { StardictError } from '../services/stardictFormat';
import { importDictionaries } from '../services/stardictImport';

async function pickAndImportDictionaries(): Promise<void> {
  const filePicker = getAdapter('filePicker');
  const pickedFiles = await filePicker.pickFiles({ multiple: true });
  if (pickedFiles.length === 0) return;
  await importDictionaries(pickedFiles).finally(() =>
    Promise.all(pickedFiles.map((file) => filePicker.releaseFile(file))),
  );
}

function DictionaryRow({ name, detail, children }: { name: string; detail: string; children?: ReactNode }) {
  return (
    <View className="min-h-14 flex-row items-center rounded-row bg-surface-variant py-2 pl-4 pr-1">
      <View className="flex-1">
        <Text numberOfLines={3}>{name}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function DictionariesSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { value: dictionaries = [], hasFailed, reload } = useAsyncValue(listImportedDictionaries);
  const [isImporting, setIsImporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [pendingDeletion, setPendingDeletion] = useState<ImportedDictionary | null>(null);

  function describeError(error: unknown): string {
    if (!(error instanceof StardictError)) return describeActionError(error);
    return t(`dictionary.manage.errors.${error.code}`, {
      size: formatBytes(MAX_DEFINITIONS_BYTES),
      indexSize: formatBytes(MAX_INDEX_BYTES),
    });
  }

  async function addDictionary(): Promise<void> {
    setErrorMessage(null);
    setIsImporting(true);
    await trackActiveWork(pickAndImportDictionaries()).catch((error: unknown) =>
      setErrorMessage(describeError(error)),
    );
    setIsImporting(false);
    reload();
  }

  function confirmDeletion({ id }: ImportedDictionary): void {
    setPendingDeletion(null);
    void deleteDictionary(id).catch(showErrorToast).then(reload);
  }

  return (
    <>
      <Sheet
        title={t('dictionary.manage.title')}
        onClose={onClose}
        footer={
          <Button
            icon="add"
            disabled={isImporting}
            label={t(isImporting ? 'dictionary.manage.adding' : 'dictionary.manage.add')}
            onPress={addDictionary}
          />
        }
      >
        {errorMessage && <Banner variant="error" message={errorMessage} />}
        {hasFailed && <Banner variant="error" message={t('dictionary.failed')} />}
        <View className="gap-2">
          <DictionaryRow name="WordNet 3.1" detail={t('dictionary.manage.builtIn')} />
          {dictionaries.map((dictionary) => (
            <DictionaryRow
              key={dictionary.id}
              name={dictionary.name}
              detail={t('dictionary.manage.wordCount', { wordCount: dictionary.wordCount })}
            >
              <IconButton
                icon="trash-outline"
                color="error"
                label={t('dictionary.manage.delete', { name: dictionary.name })}
                onPress={() => setPendingDeletion(dictionary)}
              />
            </DictionaryRow>
          ))}
        </View>
        <Text variant="caption" color="secondary">
          {t('dictionary.manage.hint')}
        </Text>
      </Sheet>
      {pendingDeletion && (
        <Dialog
          isDestructive
          title={t('dictionary.manage.delete', { name: pendingDeletion.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => confirmDeletion(pendingDeletion)}
          onClose={() => setPendingDeletion(null)}
        />
      )}
    </>
  );
}
