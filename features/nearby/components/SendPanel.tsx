import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { fixedColors } from '@/constants/tokens';
import { getAdapter } from '@/services/device';
import type { Book } from '@/services/library/books';
import { navigation } from '@/services/navigation';
import { showErrorToast, showToast } from '@/services/toasts';

import { useSendSession } from '../hooks/useSendSession';
import type { SendState } from '../services/sender';
import { formatShareCode, type ShareCode } from '../services/shareCode';
import { CodeLayout } from './CodeLayout';
import { SharedBookRow } from './SharedBookRow';
import { TransferProgress } from './TransferProgress';

const QR_SIZE = 240;

interface SendPanelProps {
  book: Book;
  onRenew(): void;
}

function getRemainingSeconds(expiresAt: number): number {
  return Math.max(Math.ceil((expiresAt - Date.now()) / 1000), 0);
}

function useRemainingSeconds(expiresAt: number): number {
  const [seconds, setSeconds] = useState(() => getRemainingSeconds(expiresAt));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(getRemainingSeconds(expiresAt)), 500);
    return () => clearInterval(timer);
  }, [expiresAt]);
  return seconds;
}

function QrFigure({ text }: { text: string }) {
  const { t } = useTranslation();
  useEffect(() => getAdapter('wakeLock').acquireLock('nearby'), []);
  return (
    // The padding is the quiet zone that a scanner needs.
    <View
      accessible
      role="img"
      aria-label={t('nearby.qrCode')}
      className="rounded-dialog border border-divider p-5"
      style={{ backgroundColor: fixedColors.white }}
    >
      <QRCode value={text} size={QR_SIZE} color={fixedColors.black} backgroundColor={fixedColors.white} />
    </View>
  );
}

function ActiveCode({ book, code, state, onRenew }: SendPanelProps & { code: ShareCode; state: SendState }) {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(code.expiresAt);
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  const text = formatShareCode(code);

  function copyCode(): void {
    setStringAsync(text).then(
      (isCopied) => showToast({ message: t(isCopied ? 'nearby.copied' : 'common.actionFailed') }),
      showErrorToast,
    );
  }

  if (seconds === 0 && state.status === 'waiting') {
    return (
      <EmptyState
        illustration="time-outline"
        title={t('nearby.expiredTitle')}
        message={t('nearby.expiredMessage')}
      >
        <Button icon="refresh-outline" label={t('nearby.newCode')} onPress={onRenew} />
      </EmptyState>
    );
  }

  return (
    <CodeLayout figure={<QrFigure text={text} />}>
      {state.status === 'sending' ? (
        <TransferProgress label={t('nearby.sending')} fraction={state.fraction} />
      ) : (
        <Text
          role="timer"
          variant="sheet-title"
          className="text-center"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {t('nearby.expiresIn', { time })}
        </Text>
      )}
      <Text variant="label" color="secondary" className="text-center">
        {t('nearby.sendHint')}
      </Text>
      <SharedBookRow book={book} />
      {state.status === 'waiting' && (
        <View className="flex-row flex-wrap justify-center">
          <Button
            isCompact
            variant="text"
            icon="copy-outline"
            label={t('nearby.copyCode')}
            onPress={copyCode}
          />
          <Button
            isCompact
            variant="text"
            icon="refresh-outline"
            label={t('nearby.newCode')}
            onPress={onRenew}
          />
        </View>
      )}
    </CodeLayout>
  );
}

/** Serves `book` while it is mounted. */
export function SendPanel({ book, onRenew }: SendPanelProps) {
  const { t } = useTranslation();
  const { code, state, errorMessage } = useSendSession(book);
  if (errorMessage) {
    return (
      <EmptyState illustration="wifi-outline" title={t('nearby.sendFailed')} message={errorMessage}>
        <Button label={t('common.retry')} onPress={onRenew} />
      </EmptyState>
    );
  }
  if (state.status === 'sent') {
    return (
      <EmptyState illustration="checkmark-circle-outline" title={t('nearby.sent')} message={book.title}>
        <Button label={t('common.done')} onPress={navigation.goBack} />
        <Button variant="text" label={t('nearby.sendAgain')} onPress={onRenew} />
      </EmptyState>
    );
  }
  if (!code)
    return <EmptyState illustration="qr-code-outline" title={t('nearby.preparing')} message={book.title} />;
  return <ActiveCode book={book} code={code} state={state} onRenew={onRenew} />;
}
