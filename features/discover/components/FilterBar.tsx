import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { OptionRow } from '@/components/OptionRow';
import { Sheet } from '@/components/Sheet';
import { useFormatters } from '@/hooks/useFormatters';

import type { CatalogueItem, Subject } from '../services/catalogue';
import { filterItems, listSubjects } from '../services/filterItems';
import { SUBJECT_ICONS } from './subjectIcons';

interface FilterBarProps {
  items: readonly CatalogueItem[];
  language: string | null;
  subject: Subject | null;
  onLanguageChange(language: string | null): void;
  onSubjectChange(subject: Subject | null): void;
}

export function FilterBar({ items, language, subject, onLanguageChange, onSubjectChange }: FilterBarProps) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const languageOptions = [null, ...new Set(items.map((item) => item.language))];
  // A selected subject is shown alone, so that it is never scrolled out of view.
  const subjectOptions = subject
    ? [subject]
    : listSubjects(filterItems(items, { query: '', language, subject }));
  const getLanguageLabel = (option: string | null) =>
    option ? formatLanguage(option) : t('discover.allLanguages');

  function selectLanguage(option: string | null): void {
    setIsSheetOpen(false);
    onLanguageChange(option);
  }

  return (
    <View>
      <ScrollView
        key={subject}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2 px-4"
      >
        <Chip
          icon="language-outline"
          label={getLanguageLabel(language)}
          accessibilityLabel={t('discover.languageFilter', { name: getLanguageLabel(language) })}
          onPress={() => setIsSheetOpen(true)}
        />
        <View className="h-5 w-px bg-outline" />
        <Chip
          label={t('discover.allSubjects')}
          isSelected={subject === null}
          onPress={() => onSubjectChange(null)}
        />
        {subjectOptions.map((option) => (
          <Chip
            key={option}
            icon={SUBJECT_ICONS[option]}
            label={t(`discover.subjects.${option}`)}
            isSelected={option === subject}
            onPress={() => onSubjectChange(option === subject ? null : option)}
          />
        ))}
      </ScrollView>
      {isSheetOpen && (
        <Sheet title={t('common.language')} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup">
            {languageOptions.map((option) => (
              <OptionRow
                key={option}
                label={getLanguageLabel(option)}
                isSelected={option === language}
                onPress={() => selectLanguage(option)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
