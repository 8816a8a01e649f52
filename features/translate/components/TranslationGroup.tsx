import { useTranslation } from 'react-i18next';

import { SettingsGroup, SettingsRow } from '@/components/SettingsGroup';
import { Text } from '@/components/Text';

import { isInProgress, type Translation } from '../services/translations';
import { TranslationRow } from './TranslationRow';

interface TranslationGroupProps {
  translations: readonly Translation[];
  showsBookTitles: boolean;
}

export function TranslationGroup({ translations, showsBookTitles }: TranslationGroupProps) {
  const { t } = useTranslation();
  const isEmpty = translations.length === 0;
  return (
    <SettingsGroup icon="documents-outline" title={t('translate.savedTranslations')}>
      {translations.map((translation) => (
        <TranslationRow key={translation.id} translation={translation} showsBookTitle={showsBookTitles} />
      ))}
      {(isEmpty || translations.some(isInProgress)) && (
        <SettingsRow>
          <Text variant="caption" color="secondary">
            {t(isEmpty ? 'translate.noTranslations' : 'translate.keepOpen')}
          </Text>
        </SettingsRow>
      )}
    </SettingsGroup>
  );
}
