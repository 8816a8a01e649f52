import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { showErrorToast, showToast } from '@/services/toasts';

import { MAX_NOTE_LENGTH, updateAnnotationRow, type Annotation } from '../services/annotationRows';
import { changeColor, saveDraft, saveNote } from '../services/highlights';
import { closeNoteEditor, useAnnotationStore } from '../store';
import { ColorSwatches } from './ColorSwatches';
import { PassageQuote } from './PassageQuote';

function NoteSheet({ annotation }: { annotation: Annotation }) {
  const { t } = useTranslation();
  const savedText = annotation.noteText ?? '';
  const [text, setText] = useState(annotation.draftText ?? savedText);
  const counts = { length: text.length, maximum: MAX_NOTE_LENGTH };
  const isTooLong = text.length > MAX_NOTE_LENGTH;

  /** Each change is written, so that it survives the end of the process. The store is updated on close. */
  function changeText(newText: string): void {
    setText(newText);
    updateAnnotationRow(annotation.id, { draftText: newText }).catch(showErrorToast);
  }

  async function dismissEditor(): Promise<void> {
    closeNoteEditor();
    await saveDraft(annotation, text);
    if (text !== savedText) showToast({ message: t('annotations.draftKept') });
  }

  return (
    <Sheet
      title={t('annotations.types.note')}
      onClose={() => void dismissEditor().catch(showErrorToast)}
      footer={
        <Button
          label={t('annotations.saveNote')}
          disabled={isTooLong}
          onPress={() => void saveNote(annotation, text).then(closeNoteEditor, showErrorToast)}
        />
      }
    >
      <PassageQuote annotation={annotation} numberOfLines={2} />
      <TextField
        label={t('annotations.noteLabel')}
        defaultValue={annotation.draftText ?? savedText}
        onChangeText={changeText}
        multiline
        autoFocus
        className="max-h-44"
        description={t('annotations.noteLength', counts)}
        error={isTooLong ? t('annotations.noteTooLong', counts) : null}
      />
      <ColorSwatches
        label={t('annotations.highlightColor')}
        selectedColors={[annotation.colour]}
        onPress={(color) => void changeColor(annotation, color).catch(showErrorToast)}
      />
    </Sheet>
  );
}

export function NoteEditor() {
  const annotation = useAnnotationStore(
    ({ entries, editedId }) => entries.find((entry) => entry.annotation.id === editedId)?.annotation,
  );
  useEffect(() => closeNoteEditor, []);
  return annotation ? <NoteSheet key={annotation.id} annotation={annotation} /> : null;
}
