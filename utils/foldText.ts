/** Characters that have no Unicode decomposition, by what people type for them. */
const REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const FOLDED_CHARACTERS = new RegExp(`[\\u0300-\\u036f${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const ASCII_TEXT = /^[ -~]*$/;

/** Removes case and diacritics for comparison. The result can differ from `text` in length. */
export function foldText(text: string): string {
  // `normalize` is a slow native call on Hermes.
  if (ASCII_TEXT.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDED_CHARACTERS, (character) => REPLACEMENTS[character] ?? '');
}
