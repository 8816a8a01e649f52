/** From the largest division to the smallest. `numeral` is a number alone on its line. */
export const HEADING_KINDS = ['part', 'chapter', 'section', 'numeral'] as const;

export interface HeadingMatch {
  /** `unnumbered` is front or back matter, such as a preface. */
  readonly kind: (typeof HEADING_KINDS)[number] | 'unnumbered';
  /** The heading without its title, such as "Chapter 3". */
  readonly label: string;
  readonly hasTitle: boolean;
}

const MAX_HEADING_LENGTH = 100;

function createAlternation(...wordLists: string[]): string {
  const words = wordLists.flatMap((list) => list.split(' '));
  return `(?:${words.sort((first, second) => second.length - first.length).join('|')})`;
}

// Words are in lower case without diacritics. The lists are English, French, Spanish, Portuguese and Igbo.
const NUMBER_WORD = createAlternation(
  'one two three four five six seven eight nine ten eleven twelve (?:thir|four|fif|six|seven|eigh|nine)teen(?:th)? (?:twen|thir|for|fif|six|seven|eigh|nine)t(?:y|ieth) hundred first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth last',
  'une? deux trois quatre cinq sept huit neuf dix onze douze treize quatorze quinze seize vingts? trente quarante cinquante soixante cent premiere? seconde derniere? [a-z]{2,9}ieme',
  'uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieci[a-z]{4,5} veinte veinti[a-z]{3,6} treinta cuarenta cincuenta sesenta setenta ochenta noventa cien primer[oa]? segund[oa] tercer[oa]? cuart[oa] quint[oa] sext[oa] septim[oa] octav[oa] noven[oa] (?:un|duo)?decim[oa] vigesim[oa] ultim[oa]',
  'um dois quatro sete oito nove dez doze treze catorze dez[aeo][a-z]{3,5} vinte trinta quarenta cinquenta sessenta oitenta cem primeir[oa] terceir[oa] quart[oa] setim[oa] oitav[oa] non[oa]',
  'mbu otu abuo ato ano ise isii asaa asato itoolu iteghete iri ikpeazu',
  // Russian and German ordinals.
  '(?:перв|втор|четверт|пят|шест|седьм|восьм|девят|десят|[а-я]{2,10}дцат)ая третья (?:ers|zwei|drit|vier|funf|sechs|sieb|sieben|ach|neun|zehn|elf|zwolf)te[sr]',
);
const ROMAN_NUMERAL = '(?=[clxvi])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})(?<=[clxvi])';
const NUMBER = `(?:\\d{1,4}(?:er|re|[eoaºª])?|${NUMBER_WORD}(?:[ -](?:(?:and|et|y|e|na)[ -])?${NUMBER_WORD}){0,4}|${ROMAN_NUMERAL})`;

const KEYWORDS = {
  part: createAlternation(
    'part book volume act partie livre tome acte parte libro tomo acto livro akuku nkebi teil buch часть книга том',
  ),
  chapter: createAlternation(
    'chapter chap\\. canto stave chapitre capitulo capitolo isi isiakwukwo kapitel глава',
  ),
};

const LABEL_PATTERNS = (['part', 'chapter'] as const).map((kind) => ({
  kind,
  pattern: new RegExp(
    `^(?:${KEYWORDS[kind]} (?:the |nke )?${NUMBER}|${NUMBER}\\.? ${KEYWORDS[kind]})(?![\\p{L}\\d'’])`,
    'iu',
  ),
}));

const UNNUMBERED_PATTERN =
  /^(prologue|epilogue|preface|foreword|afterword|introduction|conclusion|appendix|avant-propos|prologo|epilogo|prefacio|posfacio|introduccion|introducao|conclusao|apendice|okwu mmalite|okwu mmechi|mmalite|mmechi|пролог|эпилог|предисловие)(?:\.?$| ?[:—–] ?(?=\S.{0,50}[^.]$))/iu;
const NUMERAL_PATTERN = new RegExp(
  `^[-—–] ?(?:\\d{1,3}|${ROMAN_NUMERAL}) ?[-—–]$|^(?:\\d{1,3}|${ROMAN_NUMERAL})\\.?$`,
  'i',
);

/** A CJK character, a bracket or a quotation mark, none of which can start an alphabetic heading. */
const CHINESE_LINE_START = /^[\u2e80-\u9fff[“]/;
const CHINESE_NUMBER = '[\\d０-９〇○零一二两兩三四五六七八九十廿百千万萬壹贰叁肆伍陆柒捌玖拾佰仟]{1,9}';
/** The lookaheads exclude words that only start like a division, such as 回合 (round) and 节课 (lesson). */
const CHINESE_LABEL_PATTERN = new RegExp(
  `^(?:正文 ?)?[【\\[]?(第 ?${CHINESE_NUMBER} ?(章|回(?!合)|[节節](?![课課])|部分|部(?![队隊])|[卷篇集])|卷${CHINESE_NUMBER}(?![^ :：]))[】\\]]?(.*)$`,
);
const CHINESE_UNNUMBERED_PATTERN =
  /^(序[章言幕]?|前言|引子|楔子|尾[声聲]|[后後][记記]|番外|附[录錄])(?:[ :：][^。]{1,30})?$/;

function matchChineseHeading(text: string): HeadingMatch | null {
  if (CHINESE_UNNUMBERED_PATTERN.test(text)) return { kind: 'unnumbered', label: text, hasTitle: true };
  const [, label, unit = '卷', title = ''] = CHINESE_LABEL_PATTERN.exec(text) ?? [];
  if (!label) return null;
  // Without a separator, only the lack of sentence punctuation distinguishes a title from prose.
  const titlePattern = /^[ :：、.．·—-]/.test(title)
    ? /^[^。]{0,50}[^。，,；]$/
    : /^(?![的里裡是])[^。，,；：“”「」]{0,24}$/;
  if (!titlePattern.test(title)) return null;
  const kind = /[章回]/.test(unit) ? 'chapter' : /[节節]/.test(unit) ? 'section' : 'part';
  return { kind, label, hasTitle: /\p{L}/u.test(title) };
}

/** Rejects a sentence that continues after the label, such as "Chapter 3 was the hardest to write." */
function isTitle(remainder: string): boolean {
  if (/^\.\d|[,;]$/.test(remainder)) return false;
  if (/^$|^ ?[.:)—–]|^ -|^--/.test(remainder)) return true;
  return /^ [^\p{Ll}]/u.test(remainder) && !/\p{Ll}.*\.$/u.test(remainder);
}

function matchAlphabeticHeading(text: string): HeadingMatch | null {
  const foldedText = text.normalize('NFD').replace(/\p{M}/gu, '');
  if (NUMERAL_PATTERN.test(text) && !/[a-z]/.test(text))
    return { kind: 'numeral', label: text, hasTitle: false };
  if (UNNUMBERED_PATTERN.test(foldedText) && !/^\p{Ll}/u.test(text))
    return { kind: 'unnumbered', label: text, hasTitle: true };
  for (const { kind, pattern } of LABEL_PATTERNS) {
    const label = pattern.exec(foldedText)?.[0];
    const remainder = foldedText.slice(label?.length);
    if (label && isTitle(remainder)) return { kind, label, hasTitle: /\p{L}/u.test(remainder) };
  }
  return null;
}

/** Returns null unless the trimmed `line` has the form of a heading. */
export function matchHeading(line: string): HeadingMatch | null {
  if (line.length > MAX_HEADING_LENGTH) return null;
  const text = line.replace(/\s+/g, ' ');
  return CHINESE_LINE_START.test(text) ? matchChineseHeading(text) : matchAlphabeticHeading(text);
}
