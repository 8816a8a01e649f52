import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { LanguageSheet } from '@/components/LanguageSheet';
import { SettingsGroup, SettingsValueRow } from '@/components/SettingsGroup';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';

import type { LanguageSelection } from '../hooks/useLanguageSelection';
import { listSourceLanguages, listTargetLanguages, type Route } from '../services/catalog';
import { isMemoryLow } from '../services/packs';
import { RouteStepRow } from './RouteStepRow';

function RouteNotices({ route, isInstalled }: { route: Route; isInstalled: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isInstalled) return null;
  return (
    <>
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('translate.needsConnection')} />}
      {isMemoryLow(route) && <Banner message={t('translate.lowMemory')} />}
      {route.length > 1 && <Banner variant="info" message={t('translate.viaEnglish')} />}
      {route.some(({ isBasic }) => isBasic) && <Banner variant="info" message={t('translate.basicNotice')} />}
    </>
  );
}

/** The two language pickers, and the state of the models that the selected pair needs. */
export function LanguageGroup({
  selection,
  hidesInstalledModels,
}: {
  selection: LanguageSelection;
  hidesInstalledModels?: boolean;
}) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const [openPicker, setOpenPicker] = useState<'source' | 'target' | null>(null);
  const { sourceLanguage, targetLanguage, route, isInstalled } = selection;
  const closePicker = () => setOpenPicker(null);
  return (
    <>
      <SettingsGroup icon="language-outline" title={t('translate.languages')}>
        <SettingsValueRow
          title={t('translate.from')}
          description={sourceLanguage ? undefined : t('translate.unknownSource')}
          value={sourceLanguage ? formatLanguage(sourceLanguage) : t('translate.choose')}
          onPress={() => setOpenPicker('source')}
        />
        <SettingsValueRow
          title={t('translate.into')}
          value={targetLanguage ? formatLanguage(targetLanguage) : t('translate.choose')}
          disabled={!sourceLanguage}
          onPress={() => setOpenPicker('target')}
        />
        {!(isInstalled && hidesInstalledModels) &&
          route?.map((step) => <RouteStepRow key={step.source} step={step} />)}
      </SettingsGroup>
      {route && <RouteNotices route={route} isInstalled={isInstalled} />}
      {openPicker === 'source' && (
        <LanguageSheet
          title={t('translate.from')}
          languageTags={listSourceLanguages()}
          selectedTag={sourceLanguage}
          onSelect={selection.selectSourceLanguage}
          onClose={closePicker}
        />
      )}
      {openPicker === 'target' && sourceLanguage && (
        <LanguageSheet
          title={t('translate.into')}
          languageTags={listTargetLanguages(sourceLanguage)}
          selectedTag={targetLanguage}
          onSelect={selection.selectTargetLanguage}
          onClose={closePicker}
        />
      )}
    </>
  );
}
