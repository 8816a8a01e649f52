/** Accepts BCP 47 tags (`zh-Hant-TW`) and the underscore form that speech engines use (`en_GB`). */
export function parseLanguageTag(tag: string): { languageCode: string; regionCode: string | null } {
  const [languageCode = '', ...subtags] = tag.split(/[-_]/);
  const regionCode = subtags.find((subtag) => /^([a-z]{2}|\d{3})$/i.test(subtag));
  return { languageCode: languageCode.toLowerCase(), regionCode: regionCode?.toUpperCase() ?? null };
}
