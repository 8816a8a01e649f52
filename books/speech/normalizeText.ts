import { collapseWhitespace } from '@/utils/strings';

import { NORMALIZATION_RULES, type NormalizationRules } from './normalizationRules';

const AMOUNT = String.raw`\d+(?:[,. ]\d{3}(?!\d))*(?:[.,]\d{1,2}(?!\d))?`;
const SYMBOL = String.raw`R\$|[$£€]`;
const SCALE = String.raw`thousand|(?:[mb]il|tril)[lh](?:ions?|iards?|ón|ones|ão|ões)`;
const TRAILING_SYMBOL_PATTERN = new RegExp(`(${AMOUNT}) ?(${SYMBOL})(?! ?\\d)`, 'g');
const MONEY_PATTERN = new RegExp(`(${SYMBOL}) ?(${AMOUNT})(?: (${SCALE})\\b)?`, 'g');

const ROMAN_DIGIT_VALUES: Record<string, number> = { I: 1, V: 5, X: 10, L: 50, C: 100 };
const ROMAN_NUMERAL_PATTERN = /^C{0,3}(X[CL]|L?X{0,3})(I[XV]|V?I{0,3})$/;
const ENGLISH_ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];
const CHINESE_DIGITS = '零一二三四五六七八九';

function expandMoney(
  text: string,
  { currencies, conjunction, scalePreposition }: NormalizationRules,
): string {
  return text
    .replace(TRAILING_SYMBOL_PATTERN, '$2$1')
    .replace(MONEY_PATTERN, (match, symbol: string, amount: string, scale?: string) => {
      const units = currencies[symbol];
      if (!units) return match;
      const [majorUnit, minorUnit] = units;
      if (scale) return ` ${amount} ${scale} ${scalePreposition} ${majorUnit[1]}`;
      const [majorDigits = '', minorDigits = '0'] = amount.split(/[.,](?=\d{1,2}$)/);
      const major = Number(majorDigits.replace(/\D/g, ''));
      const minor = Number(minorDigits.padEnd(2, '0'));
      const majorText = ` ${major} ${majorUnit[major === 1 ? 0 : 1]}`;
      const minorText = ` ${minor} ${minorUnit[minor === 1 ? 0 : 1]}`;
      if (minor === 0) return majorText;
      return major === 0 ? minorText : `${majorText} ${conjunction}${minorText}`;
    });
}

function parseRomanNumeral(numeral: string): number {
  const values = Array.from(numeral, (digit) => ROMAN_DIGIT_VALUES[digit] ?? 0);
  return values.reduce((sum, value, index) => sum + (value < (values[index + 1] ?? 0) ? -value : value), 0);
}

function formatEnglishOrdinal(value: number): string {
  const isTeen = value > 10 && value < 20;
  return `the ${value}${(!isTeen && ENGLISH_ORDINAL_SUFFIXES[value % 10]) || 'th'}`;
}

/** Converts a numeral that is a whole heading, follows a word such as "Chapter", or follows a monarch's name. */
function expandRomanNumerals(text: string, rules: NormalizationRules, languageCode: string): string {
  return text
    .replace(/^[IVXLC]+(?=\.?$)/, (numeral) =>
      ROMAN_NUMERAL_PATTERN.test(numeral) ? String(parseRomanNumeral(numeral)) : numeral,
    )
    .replace(/(\p{L}+) ([IVXLC]+)(?![\p{L}'’])/gu, (match, word: string, numeral: string) => {
      if (!ROMAN_NUMERAL_PATTERN.test(numeral)) return match;
      const value = parseRomanNumeral(numeral);
      const isCapitalized = /^\p{Lu}/u.test(word);
      if (rules.divisionPattern.test(word) && (isCapitalized || numeral !== 'I')) return `${word} ${value}`;
      if (!isCapitalized || !/^[IVX]{2,}$/.test(numeral)) return match;
      return `${word} ${languageCode === 'en' ? formatEnglishOrdinal(value) : value}`;
    });
}

function expandAbbreviations(text: string, { abbreviations }: NormalizationRules): string {
  return text.replace(/\p{L}+(?:\.\p{L})*(?![\p{L}'’])/gu, (word, offset: number) => {
    const isAbbreviated = /^(\.| \p{Lu})/u.test(text.slice(offset + word.length));
    return (isAbbreviated && Object.hasOwn(abbreviations, word) && abbreviations[word]) || word;
  });
}

function formatEnglishYear(year: string, century: string, remainder: string, plural: string): string {
  if (century === '20' && remainder < '10') return year;
  if (remainder === '00') return `${century} hundred${plural}`;
  return `${century} ${remainder.replace(/^0/, 'oh ')}${plural}`;
}

/** Rules that depend on the neighboring words. */
const CONTEXT_RULES: Record<string, (text: string) => string> = {
  en: (text) =>
    text
      .replace(/(?<![$£€]|\d[.,]|No\. )\b(1[1-9]|20)(\d\d)(s?)\b(?![.,]\d| ?[%$£€])/g, formatEnglishYear)
      .replace(/(?<=\d)–(?=\d)/g, ' to ')
      .replace(/\bNo\. ?(?=\d)/g, 'number ')
      .replace(/\bp(p?)\. ?(?=\d)/g, (_, plural: string) => (plural ? 'pages ' : 'page '))
      .replace(/\b[Vv]ol\. /g, 'Volume ')
      .replace(/\bSt\.? (?=[A-Z])/g, 'Saint ')
      .replace(/\bSt\b/g, 'Street'),
  fr: (text) =>
    text.replace(/\b([IVX]+)e(?= siècle)/g, (_, numeral: string) => `${parseRomanNumeral(numeral)}ème`),
  zh: (text) =>
    text
      .replace(/(?<!\d)\d{4}(?= ?年)/g, (year) =>
        Array.from(year, (digit) => CHINESE_DIGITS[Number(digit)]).join(''),
      )
      .replace(/[¥￥] ?(\d+(?:[.,]\d+)*)/g, '$1元')
      .replace(/\$ ?(\d+(?:[.,]\d+)*)/g, '$1美元')
      .replace(/(\d+(?:\.\d+)?)[%％]/g, '百分之$1'),
};

/** Rewrites the parts of one sentence that eSpeak NG misreads. It reads cardinals and ordinals itself. */
export function normalizeText(sentence: string, languageCode: string): string {
  let text = CONTEXT_RULES[languageCode]?.(sentence) ?? sentence;
  const rules = NORMALIZATION_RULES[languageCode];
  if (rules)
    text = expandAbbreviations(expandRomanNumerals(expandMoney(text, rules), rules, languageCode), rules);
  return collapseWhitespace(
    text
      // Short words in a run of capitals would be spelled out.
      .replace(/\p{Lu}{2,}(?:[\s,.'’-]+\p{Lu}+(?!\p{Ll}))+/gu, (capitals) => capitals.toLowerCase())
      // A period inside a sentence ends an abbreviation or an initial and must not cause a pause.
      .replace(/(?<=\p{L})\.(?= [\p{L}\d]|,)/gu, '')
      .replace(/\s*(?:—+|--+|\s–\s|…|\.{3})\s*/g, ', ')
      .replace(/[*_#|~]/g, ' '),
  ).replace(/^(, ?)+/, '');
}
