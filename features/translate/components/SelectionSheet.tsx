import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { create } from 'zustand';

import { Banner } from '@/components/Banner';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { SelectedPassage } from '@/services/reading/selection';
import { logError } from '@/utils/logging';

import { useLanguageSelection } from '../hooks/useLanguageSelection';
import { findRoute } from '../services/catalog';
import { translateText } from '../services/translateRoute';
import { LanguageGroup } from './LanguageGroup';

const useSelectionSheet = create<{ passage: SelectedPassage | null }>(() => ({ passage: null }));

export function openSelectionSheet(passage: SelectedPassage): void {
  useSelectionSheet.setState({ passage });
}

type Result = { status: 'translating' } | { status: 'failed' } | { status: 'done'; text: string };

interface TranslatedPassageProps {
  text: string;
  sourceLanguage: string;
  targetLanguage: string;
}

function TranslatedPassage({ text, sourceLanguage, targetLanguage }: TranslatedPassageProps) {
  const { t } = useTranslation();
  const [result, setResult] = useState<Result>({ status: 'translating' });
  const isTranslating = result.status === 'translating';

  useEffect(() => {
    const route = findRoute(sourceLanguage, targetLanguage);
    if (!route || !isTranslating) return;
    const controller = new AbortController();
    translateText(text, route, { signal: controller.signal }).then(
      (translatedText) => setResult({ status: 'done', text: translatedText }),
      (error: unknown) => {
        if (controller.signal.aborted) return;
        logError('translateText', error);
        setResult({ status: 'failed' });
      },
    );
    return () => controller.abort();
  }, [text, sourceLanguage, targetLanguage, isTranslating]);

  if (result.status === 'failed') {
    const action = { label: t('common.retry'), onPress: () => setResult({ status: 'translating' }) };
    return <Banner variant="error" message={t('translate.selectionFailed')} action={action} />;
  }
  return (
    <View aria-live="polite" className="gap-1 rounded-row bg-primary-container p-4">
      <Text variant="caption" color="primary">
        {t('translate.machineTranslation')}
      </Text>
      {result.status === 'done' ? (
        <Text selectable>{result.text}</Text>
      ) : (
        <Text color="secondary">{t('translate.states.running')}</Text>
      )}
    </View>
  );
}

function SheetContent({ passage: { book, text } }: { passage: SelectedPassage }) {
  const selection = useLanguageSelection(book);
  const { sourceLanguage, targetLanguage, isInstalled } = selection;
  return (
    <View className="gap-3">
      <Text color="secondary" numberOfLines={4}>
        {text}
      </Text>
      {sourceLanguage && targetLanguage && isInstalled && (
        <TranslatedPassage
          key={`${sourceLanguage} ${targetLanguage}`}
          text={text}
          sourceLanguage={sourceLanguage}
          targetLanguage={targetLanguage}
        />
      )}
      <LanguageGroup selection={selection} hidesInstalledModels />
    </View>
  );
}

export function SelectionSheet() {
  const { t } = useTranslation();
  const passage = useSelectionSheet((state) => state.passage);
  if (!passage) return null;
  return (
    <Sheet title={t('translate.title')} onClose={() => useSelectionSheet.setState({ passage: null })}>
      <SheetContent passage={passage} />
    </Sheet>
  );
}
