/** The encodings of TXT files, as WHATWG labels in lower case, with the script that each is used for. */
export const SCRIPTS_BY_ENCODING = {
  'utf-8': 'unicode',
  'utf-16le': 'unicode',
  'utf-16be': 'unicode',
  gb18030: 'simplifiedChinese',
  big5: 'traditionalChinese',
  'windows-1252': 'western',
  macintosh: 'western',
  'windows-1250': 'centralEuropean',
  'iso-8859-2': 'centralEuropean',
  'windows-1251': 'cyrillic',
  'koi8-r': 'cyrillic',
  ibm866: 'cyrillic',
  'iso-8859-5': 'cyrillic',
  'windows-1253': 'greek',
  'iso-8859-7': 'greek',
  'windows-1254': 'turkish',
  'windows-1255': 'hebrew',
  'iso-8859-8': 'hebrew',
  'windows-1256': 'arabic',
  'iso-8859-6': 'arabic',
  'windows-1257': 'baltic',
  'windows-1258': 'vietnamese',
  'windows-874': 'thai',
  shift_jis: 'japanese',
  'euc-jp': 'japanese',
  'iso-2022-jp': 'japanese',
  'euc-kr': 'korean',
} as const;

export type TextEncoding = keyof typeof SCRIPTS_BY_ENCODING;

export const TEXT_ENCODINGS = Object.keys(SCRIPTS_BY_ENCODING) as TextEncoding[];
