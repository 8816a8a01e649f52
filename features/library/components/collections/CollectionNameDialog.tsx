import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/Dialog';
import { DiscardDialog } from '@/components/DiscardDialog';
import { TextField } from '@/components/TextField';
import {
  findCollectionNameError,
  MAX_COLLECTION_NAME_LENGTH,
  saveCollection,
  type CollectionDraft,
} from '@/services/library/collections';
import { describeActionError } from '@/services/toasts';

interface CollectionNameDialogProps {
  draft: CollectionDraft;
  onSaved?(collectionId: string): void;
  onClose(): void;
}

export function CollectionNameDialog({ draft, onSaved, onClose }: CollectionNameDialogProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(draft.name);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);

  function changeName(newName: string): void {
    setName(newName);
    setErrorMessage(null);
  }

  function submitName(): void {
    const nameError = findCollectionNameError({ ...draft, name });
    if (nameError) {
      setErrorMessage(
        t(`library.collections.errors.${nameError}`, { maxLength: MAX_COLLECTION_NAME_LENGTH }),
      );
      return;
    }
    saveCollection({ ...draft, name }).then(
      (collectionId) => {
        onClose();
        onSaved?.(collectionId);
      },
      (error: unknown) => setErrorMessage(describeActionError(error)),
    );
  }

  return (
    <>
      <Dialog
        title={
          draft.id
            ? t('library.collections.rename', { name: draft.name })
            : t(`library.collections.${draft.kind}.create`)
        }
        confirmLabel={t('common.save')}
        onConfirm={submitName}
        onClose={onClose}
        onDismiss={name.trim() === draft.name ? onClose : () => setIsDiscarding(true)}
      >
        <TextField
          autoFocus
          label={t('library.collections.name')}
          value={name}
          error={errorMessage}
          enterKeyHint="done"
          submitBehavior="submit"
          onChangeText={changeName}
          onSubmitEditing={submitName}
        />
      </Dialog>
      {isDiscarding && <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}
