const CODE_PAGES_BY_CHARSET = new Map([
  [77, 10000],
  [89, 10007],
  [128, 932],
  [129, 949],
  [134, 936],
  [136, 950],
  [161, 1253],
  [162, 1254],
  [163, 1258],
  [177, 1255],
  [178, 1256],
  [186, 1257],
  [204, 1251],
  [222, 874],
  [238, 1250],
]);

const ENCODINGS_BY_CODE_PAGE = new Map([
  [708, 'iso-8859-6'],
  [866, 'ibm866'],
  [932, 'shift_jis'],
  [936, 'gb18030'],
  [949, 'euc-kr'],
  [950, 'big5'],
  [10000, 'macintosh'],
  [10007, 'x-mac-cyrillic'],
  [20866, 'koi8-r'],
  [65001, 'utf-8'],
  ...[874, 1250, 1251, 1252, 1253, 1254, 1255, 1256, 1257, 1258].map(
    (codePage) => [codePage, `windows-${codePage}`] as const,
  ),
]);

export function getCodePageEncoding(codePage: number): string | undefined {
  return ENCODINGS_BY_CODE_PAGE.get(codePage);
}

/** Returns undefined for a `\fcharset` that does not imply a code page of its own. */
export function getCharsetEncoding(charset: number): string | undefined {
  return getCodePageEncoding(CODE_PAGES_BY_CHARSET.get(charset) ?? 0);
}
