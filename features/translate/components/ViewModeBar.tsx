import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useReaderSession } from '@/services/reading/session';
import { showErrorToast } from '@/services/toasts';

import {
  findViewedTranslation,
  saveViewMode,
  useTranslationStore,
  type ViewMode,
} from '../services/translations';

const VIEW_MODES: ViewMode[] = ['original', 'translation', 'both'];

export function ViewModeBar() {
  const { t } = useTranslation();
  const { formatLanguage, formatPercent } = useFormatters();
  const isCompactHeight = useIsCompactHeight();
  const bookId = useReaderSession(({ session }) => session?.book.id);
  const translation = useTranslationStore(({ translations }) => findViewedTranslation(translations, bookId));
  if (!translation) return null;

  const { targetLanguage, state, progress, viewMode } = translation;
  const labelParts = [t('translate.machineTranslation'), formatLanguage(targetLanguage)];
  if (state !== 'done') labelParts.push(`${t(`translate.states.${state}`)} ${formatPercent(progress)}`);
  const selectMode = (mode: ViewMode | null) => saveViewMode(translation, mode).catch(showErrorToast);
  return (
    <View
      className={`border-t border-divider py-1 pl-4 pr-1 ${isCompactHeight ? 'flex-row items-center gap-4' : 'gap-1'}`}
    >
      <Text variant="caption" color="secondary" className={isCompactHeight ? 'flex-1' : ''}>
        {labelParts.join(' · ')}
      </Text>
      <View className={`flex-row items-center gap-1 ${isCompactHeight ? 'flex-1' : ''}`}>
        <View className="flex-1">
          <SegmentedControl
            label={t('translate.machineTranslation')}
            options={VIEW_MODES.map((value) => ({ value, label: t(`translate.modes.${value}`) }))}
            value={viewMode}
            onChange={selectMode}
          />
        </View>
        <IconButton
          icon="close"
          color="secondary"
          label={t('translate.closeView')}
          onPress={() => selectMode(null)}
        />
      </View>
    </View>
  );
}
