import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useTheme } from '@/components/theme';
import type { ImportResult } from '@/features/import';
import { useBook } from '@/services/library/books';
import { navigation } from '@/services/navigation';
import { openBook } from '@/services/reading/openBook';

import type { ReceiveState } from '../hooks/useReceiveSession';
import type { Sender } from '../services/receiver';
import { SharedBookRow } from './SharedBookRow';
import { TransferProgress } from './TransferProgress';

interface ReceiveSheetProps {
  state: Exclude<ReceiveState, { status: 'scanning' }>;
  onAccept(sender: Sender): void;
  onCancel(): void;
}

function ReceivedBook({ result }: { result: ImportResult }) {
  const { t } = useTranslation();
  const book = useBook(result.book.id) ?? result.book;

  function readBook(): void {
    navigation.goBack();
    openBook(book);
  }

  return (
    <>
      <SharedBookRow book={book} sizeBytes={book.fileSize} />
      {result.outcome === 'duplicate' && <Banner variant="info" message={t('nearby.duplicate')} />}
      <Button icon="book-outline" label={t('nearby.read')} onPress={readBook} />
    </>
  );
}

export function ReceiveSheet({ state, onAccept, onCancel }: ReceiveSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`nearby.steps.${state.status}`);
  return (
    <Sheet title={title} onClose={state.status === 'received' ? navigation.goBack : onCancel}>
      {state.status === 'connecting' && (
        <ActivityIndicator aria-label={title} size="large" color={colors.primary} />
      )}
      {'sender' in state && (
        <SharedBookRow book={state.sender.offer} sizeBytes={state.sender.offer.fileSizes.book} />
      )}
      {state.status === 'confirming' && (
        <Button icon="download-outline" label={t('nearby.accept')} onPress={() => onAccept(state.sender)} />
      )}
      {state.status === 'receiving' && (
        <>
          <TransferProgress
            label={t(state.fraction < 1 ? 'nearby.keepOpen' : 'nearby.importing')}
            fraction={state.fraction}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        </>
      )}
      {state.status === 'received' && <ReceivedBook result={state.result} />}
      {state.status === 'failed' && (
        <>
          <Banner variant="error" message={state.message} />
          {state.retryStep && <Button label={t('common.retry')} onPress={state.retryStep} />}
          <Button variant="secondary" label={t('nearby.scanAgain')} onPress={onCancel} />
        </>
      )}
    </Sheet>
  );
}
