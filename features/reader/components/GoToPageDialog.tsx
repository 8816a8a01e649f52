import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPageCount, type BookManifest } from '@/books/manifest';
import { hasPrintedLabels, resolvePageNumber, resolvePrintedLabel } from '@/books/pageLabels';
import { Dialog } from '@/components/Dialog';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TextField } from '@/components/TextField';
import { useReaderSession } from '@/services/reading/session';
import { goToPosition } from '@/services/reading/surface';

import { hideBars } from '../store';

function PageForm({ manifest, onClose }: { manifest: BookManifest; onClose(): void }) {
  const { t } = useTranslation();
  const [usesPrintedLabels, setUsesPrintedLabels] = useState(hasPrintedLabels(manifest));
  const [input, setInput] = useState('');
  const [hasError, setHasError] = useState(false);
  const printedLabels = manifest.pageLabels.map(({ label }) => label).filter((label) => label !== '');
  const needsLetters = usesPrintedLabels && printedLabels.some((label) => /\D/.test(label));
  const range = usesPrintedLabels
    ? { first: printedLabels[0], last: printedLabels.at(-1) }
    : { first: 1, last: getPageCount(manifest) };

  function submitPage(): void {
    const position = usesPrintedLabels
      ? resolvePrintedLabel(manifest, input)
      : resolvePageNumber(manifest, input);
    if (!position) return setHasError(true);
    onClose();
    hideBars();
    void goToPosition(position);
  }

  return (
    <Dialog
      title={t('readerControls.goToPage')}
      confirmLabel={t('readerControls.go')}
      onConfirm={submitPage}
      onClose={onClose}
    >
      {hasPrintedLabels(manifest) && (
        <SegmentedControl
          label={t('readerControls.numbering')}
          options={[
            { value: true, label: t('readerControls.printedNumbering') },
            { value: false, label: t('readerControls.sequentialNumbering') },
          ]}
          value={usesPrintedLabels}
          onChange={(value) => {
            setUsesPrintedLabels(value);
            setHasError(false);
          }}
        />
      )}
      <TextField
        autoFocus
        label={t('readerControls.pageField', range)}
        error={hasError ? t('readerControls.pageNotFound', range) : null}
        value={input}
        inputMode={needsLetters ? 'text' : 'numeric'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={(text) => {
          setInput(text);
          setHasError(false);
        }}
        onSubmitEditing={submitPage}
      />
    </Dialog>
  );
}

export function GoToPageDialog({ onClose }: { onClose(): void }) {
  const manifest = useReaderSession(({ session }) => session?.manifest);
  return manifest ? <PageForm manifest={manifest} onClose={onClose} /> : null;
}
