import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsOnline } from '@/hooks/useIsOnline';
import { cancelDownload, useDownloads } from '@/services/downloads';
import { showErrorToast } from '@/services/toasts';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface DownloadControlProps {
  /** The `id` of the request that `onDownload` passes to `startDownload`. */
  downloadId: string;
  /** The item's name, for screen readers. */
  name: string;
  onDownload(): void;
  /** Replaces "Download", for example with the size. */
  label?: string;
  /** True at the end of a list row, false as the main button of a sheet or a screen. */
  isCompact?: boolean;
}

/** Download, then progress with Cancel, then Retry. The caller renders its own control once installed. */
export function DownloadControl({ downloadId, name, onDownload, label, isCompact }: DownloadControlProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const state = useDownloads((downloads) => downloads[downloadId]);
  const isLargeText = useIsLargeText();
  const buttonProps = {
    variant: isCompact ? 'secondary' : 'primary',
    isCompact,
    disabled: !useIsOnline(),
    onPress: onDownload,
  } as const;

  // A large label would leave the row's text only a few letters a line.
  if (!state && isCompact && isLargeText) {
    return (
      <IconButton
        icon="download-outline"
        color="primary"
        label={t('downloads.downloadItem', { name })}
        disabled={buttonProps.disabled}
        onPress={onDownload}
      />
    );
  }

  if (!state) {
    return (
      <Button
        {...buttonProps}
        icon="download-outline"
        label={label ?? t('downloads.download')}
        accessibilityLabel={t('downloads.downloadItem', { name })}
      />
    );
  }

  return (
    <View className="min-h-11 flex-row items-center gap-1">
      {state.status === 'failed' ? (
        <Button
          {...buttonProps}
          className="grow"
          icon="refresh-outline"
          label={t('downloads.retry')}
          accessibilityLabel={t('downloads.retryItem', { name })}
        />
      ) : (
        <View className="min-w-16 grow gap-1.5">
          <Text variant="label" color="primary" className="text-center">
            {state.status === 'installing' ? t('downloads.installing') : formatPercent(state.fraction)}
          </Text>
          <ProgressBar
            value={state.status === 'installing' ? 1 : state.fraction}
            accessibilityLabel={t('downloads.progress', { name })}
          />
        </View>
      )}
      {state.status !== 'installing' && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('downloads.cancelItem', { name })}
          onPress={() => cancelDownload(downloadId).catch(showErrorToast)}
        />
      )}
    </View>
  );
}

/** The reason that a download failed, to be rendered beside its DownloadControl. */
export function DownloadFailureText({ downloadId }: { downloadId: string }) {
  const { t } = useTranslation();
  const state = useDownloads((downloads) => downloads[downloadId]);
  if (state?.status !== 'failed') return null;
  return (
    <Text role="alert" variant="caption" color="error">
      {t(`downloads.failures.${state.reason}`)}
    </Text>
  );
}
