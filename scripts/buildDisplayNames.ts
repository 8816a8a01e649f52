import { mkdir, writeFile } from 'node:fs/promises';

import { UI_LANGUAGES } from '@/constants/languages';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** The world and Latin America, which speech engines use. */
const NUMERIC_REGION_CODES = ['001', '419'];

function appendEachLetter(prefixes: string[]): string[] {
  return prefixes.flatMap((prefix) => LETTERS.map((letter) => prefix + letter));
}

/** Returns the names of the `codes` that CLDR knows, with English where `uiLanguage` has no name. */
function collectNames(type: 'language' | 'region', codes: string[], uiLanguage: string) {
  const localNames = new Intl.DisplayNames(uiLanguage, { type, fallback: 'none' });
  const englishNames = new Intl.DisplayNames('en', { type, fallback: 'none' });
  const names: Record<string, string> = {};
  for (const code of codes) {
    const englishName = englishNames.of(code);
    if (!englishName) continue;
    const name = localNames.of(code) ?? englishName;
    names[code] = name.charAt(0).toUpperCase() + name.slice(1);
  }
  return names;
}

/** Writes the language and region names of each interface language from Node's CLDR data. */
export async function buildDisplayNames(outputDirectory: string): Promise<void> {
  const twoLetterCodes = appendEachLetter(LETTERS);
  const candidateCodes = [...twoLetterCodes, ...appendEachLetter(twoLetterCodes)];
  const englishNames = collectNames('language', candidateCodes, 'en');
  const languageCodes = Object.keys(englishNames);
  const regionCodes = [...twoLetterCodes.map((code) => code.toUpperCase()), ...NUMERIC_REGION_CODES];
  const selectableCodes = languageCodes
    .filter((code) => Intl.getCanonicalLocales(code)[0] === code)
    .filter((code) => code.length === 2 || Intl.DateTimeFormat.supportedLocalesOf(code).length > 0)
    .filter((code, _, codes) => code === codes.find((other) => englishNames[other] === englishNames[code]));

  const directory = `${outputDirectory}/displayNames`;
  await mkdir(directory, { recursive: true });
  await writeFile(`${directory}/codes.json`, JSON.stringify(selectableCodes));
  for (const uiLanguage of UI_LANGUAGES) {
    const languages = collectNames('language', languageCodes, uiLanguage);
    const regions = collectNames('region', regionCodes, uiLanguage);
    await writeFile(`${directory}/${uiLanguage}.json`, JSON.stringify({ languages, regions }));
  }
}
