export interface LocaleTree {
  [name: string]: string | LocaleTree;
}

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const QUOTED_KEY = /['"](\w+(?:\.[\w-]+)+)['"]/g;
const TEMPLATE_KEY = /`(\w+\.[\w.-]*\$\{[^`]*)`/g;

function flattenTree(tree: LocaleTree, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTree(value, `${prefix}${name}.`),
  );
}

function describePlaceholders(text: string): string {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join(' ');
}

/** Returns the English text of each key that `language` must have, with one key per plural category. */
function getExpectedEntries(englishTree: LocaleTree, language: string): Map<string, string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const englishEntries = new Map(flattenTree(englishTree));
  return new Map(
    [...englishEntries].flatMap(([key, text]): [string, string][] => {
      if (!PLURAL_SUFFIX.test(key)) return [[key, text]];
      const baseKey = key.replace(PLURAL_SUFFIX, '');
      const pluralText = englishEntries.get(`${baseKey}_other`) ?? text;
      return pluralCategories.map((category) => [`${baseKey}_${category}`, pluralText]);
    }),
  );
}

function hasExpectedPlaceholders(key: string, text: string, englishText: string): boolean {
  // A singular form may omit the count.
  const allowedTexts = key.endsWith('_one')
    ? [englishText, englishText.replace(/\{\{count\b.*?\}\}/g, '')]
    : [englishText];
  return allowedTexts.map(describePlaceholders).includes(describePlaceholders(text));
}

/** Reports the keys, plural forms and placeholders in which `tree` differs from `englishTree`. */
export function findTranslationErrors(englishTree: LocaleTree, tree: LocaleTree, language: string): string[] {
  const expectedEntries = getExpectedEntries(englishTree, language);
  const entries = new Map(flattenTree(tree));
  const errors = [...entries.keys()]
    .filter((key) => !expectedEntries.has(key))
    .map((key) => `unexpected key ${key}`);
  for (const [key, englishText] of expectedEntries) {
    const text = entries.get(key);
    if (!text) errors.push(`missing key ${key}`);
    else if (!hasExpectedPlaceholders(key, text, englishText)) {
      errors.push(`${key} must have the placeholders [${describePlaceholders(englishText)}]`);
    }
  }
  return errors;
}

/** A key is used when `sourceCode` has it as a string, or has a template literal that can produce it. */
export function findUnusedKeys(englishTree: LocaleTree, sourceCode: string): string[] {
  const quotedKeys = new Set([...sourceCode.matchAll(QUOTED_KEY)].map(([, key]) => key));
  const keyPatterns = [...sourceCode.matchAll(TEMPLATE_KEY)].map(([, template = '']) => {
    const literalParts = template.split(/\$\{.*?\}/s).map((part) => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${literalParts.join('.+')}$`);
  });
  const keys = new Set(flattenTree(englishTree).map(([key]) => key.replace(PLURAL_SUFFIX, '')));
  return [...keys].filter((key) => !quotedKeys.has(key) && !keyPatterns.some((pattern) => pattern.test(key)));
}
