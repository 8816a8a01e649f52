import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { CheckMark } from '@/components/OptionRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';

import type { ReplaceLosses, RestoreMode } from '../services/applyBackup';
import type { OpenedBackup } from '../services/openBackup';

const RESTORE_MODES: readonly RestoreMode[] = ['merge', 'replace'];
const MAX_LISTED_TITLES = 5;

interface RestoreOptionsProps {
  backup: OpenedBackup;
  losses: ReplaceLosses;
  mode: RestoreMode;
  onChangeMode(mode: RestoreMode): void;
}

function LossWarning({ losses: { bookTitles, annotationCount } }: { losses: ReplaceLosses }) {
  const { t } = useTranslation();
  const unlistedCount = bookTitles.length - MAX_LISTED_TITLES;
  const items = [
    ...bookTitles.slice(0, MAX_LISTED_TITLES),
    ...(unlistedCount > 0 ? [`+ ${t('library.bookCount', { count: unlistedCount })}`] : []),
    ...(annotationCount > 0 ? [t('backup.annotationCount', { count: annotationCount })] : []),
    t('backup.lostHistory'),
  ];
  return <Banner message={[t('backup.willBeLost'), ...items].join('\n• ')} />;
}

export function RestoreOptions({
  backup: { manifest, records, byteCount },
  losses,
  mode,
  onChangeMode,
}: RestoreOptionsProps) {
  const { t } = useTranslation();
  const { formatBytes, formatDate, formatTime } = useFormatters();
  const createdAt = Date.parse(manifest.createdAt);
  const contents = [
    t('library.bookCount', { count: manifest.bookCount }),
    t('backup.annotationCount', { count: records.recordsByType.annotations?.length ?? 0 }),
    formatBytes(byteCount),
  ];
  return (
    <>
      <View className="gap-0.5">
        <Text variant="tile">
          {t('backup.createdAt', { date: formatDate(createdAt), time: formatTime(createdAt) })}
        </Text>
        <Text variant="label" color="secondary">
          {contents.join(' · ')}
        </Text>
      </View>
      {mode === 'replace' && <LossWarning losses={losses} />}
      <View role="radiogroup" aria-label={t('backup.operations.restore')} className="gap-2">
        {RESTORE_MODES.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === mode}
            onPress={() => onChangeMode(option)}
            className={`flex-row items-center gap-3 rounded-row border-2 p-3 ${option === mode ? 'border-primary bg-primary-container' : 'border-divider'}`}
          >
            <View className="flex-1 gap-0.5">
              <Text variant="button">{t(`backup.modes.${option}.title`)}</Text>
              <Text variant="caption" color="secondary">
                {t(`backup.modes.${option}.description`)}
              </Text>
            </View>
            <CheckMark isChecked={option === mode} />
          </Touchable>
        ))}
      </View>
    </>
  );
}
