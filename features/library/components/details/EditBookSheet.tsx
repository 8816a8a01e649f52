import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_METADATA_LENGTH } from '@/books/metadata';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DiscardDialog } from '@/components/DiscardDialog';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { Book } from '@/services/library/books';
import { describeActionError } from '@/services/toasts';

import { normalizeBookNames, saveBookMetadata } from '../../services/editBook';

export function EditBookSheet({ book, onClose }: { book: Book; onClose(): void }) {
  const { t } = useTranslation();
  const [title, setTitle] = useState(book.title);
  const [author, setAuthor] = useState(book.author);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const names = normalizeBookNames({ title, author });
  const hasChanges = title !== book.title || author !== book.author;

  function submitForm(): void {
    setIsSubmitted(true);
    if (!names) return;
    saveBookMetadata(book.id, names).then(onClose, (error: unknown) =>
      setSaveError(describeActionError(error)),
    );
  }

  const fieldProps = {
    autoCapitalize: 'words',
    enterKeyHint: 'done',
    maxLength: MAX_METADATA_LENGTH,
    onSubmitEditing: submitForm,
  } as const;
  return (
    <>
      <Sheet
        title={t('library.details.editTitle')}
        onClose={hasChanges ? () => setIsDiscarding(true) : onClose}
        footer={<Button label={t('common.save')} onPress={submitForm} />}
      >
        {saveError && <Banner variant="error" message={saveError} />}
        <TextField
          {...fieldProps}
          label={t('library.sort.fields.title')}
          value={title}
          error={isSubmitted && !names ? t('library.details.titleRequired') : null}
          onChangeText={setTitle}
        />
        <TextField
          {...fieldProps}
          label={t('library.sort.fields.author')}
          value={author}
          autoCorrect={false}
          onChangeText={setAuthor}
        />
      </Sheet>
      {isDiscarding && <DiscardDialog onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}
