import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/Chip';
import { UI_LANGUAGES } from '@/constants/languages';
import { useFormatters } from '@/hooks/useFormatters';

import { VOICE_CATALOG } from '../services/voiceCatalog';
import { getLanguageCode, useVoices } from '../services/voices';

interface LanguageChipsProps {
  value: string;
  onChange(languageCode: string): void;
}

/** The initial language comes first, then those with natural voices, then the device's. */
export function LanguageChips({ value, onChange }: LanguageChipsProps) {
  const { formatLanguage } = useFormatters();
  const { naturalVoices, deviceVoices } = useVoices();
  const [initialValue] = useState(value);
  const getCodes = (voices: readonly { language: string }[] | null) =>
    (voices ?? []).map(({ language }) => getLanguageCode(language));
  const deviceCodes = [...new Set(getCodes(deviceVoices))].sort((first, second) =>
    formatLanguage(first).localeCompare(formatLanguage(second)),
  );
  const languageCodes = new Set([
    initialValue,
    ...getCodes(naturalVoices),
    ...UI_LANGUAGES,
    ...getCodes(VOICE_CATALOG),
    ...deviceCodes,
  ]);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4 py-1"
    >
      {[...languageCodes].map((code) => (
        <Chip
          key={code}
          label={formatLanguage(code)}
          isSelected={code === value}
          onPress={() => onChange(code)}
        />
      ))}
    </ScrollView>
  );
}
