import { parseLanguageTag } from '@/utils/languageTags';

const PIVOT_LANGUAGE = 'en';
/** Codes that books declare, and the canonical code that the catalog uses for each. */
const LANGUAGE_ALIASES = new Map([
  ['eng', 'en'],
  ['in', 'id'],
  ['iw', 'he'],
  ['no', 'nb'],
  ['tl', 'fil'],
]);

export interface LanguagePair {
  source: string;
  target: string;
  /** The first input token of a model that has several target languages. */
  targetToken: string | null;
  isBasic: boolean;
  /** The published score for which the model was selected. */
  testSet: string;
  chrF: number;
}

/** One downloadable model. Each language pair belongs to exactly one pack. */
export interface ModelPack {
  id: string;
  url: string;
  /** An upper bound computed from the architecture. The publisher lists neither sizes nor checksums. */
  maxSizeBytes: number;
  pairs: LanguagePair[];
}

export interface RouteStep extends LanguagePair {
  pack: ModelPack;
}

/** One model, or two with English between them. */
export type Route = [RouteStep] | [RouteStep, RouteStep];

/** scripts/translation/buildCatalog.ts generates the file. */
export function listPacks(): readonly ModelPack[] {
  return require('../data/modelPacks.json');
}

function listSteps(): RouteStep[] {
  return listPacks().flatMap((pack) => pack.pairs.map((pair) => ({ ...pair, pack })));
}

export function listSourceLanguages(): string[] {
  return [...new Set(listSteps().map(({ source }) => source))];
}

export function listTargetLanguages(sourceLanguage: string): string[] {
  if (!listSourceLanguages().includes(sourceLanguage)) return [];
  return [...new Set(listSteps().map(({ target }) => target))].filter((target) => target !== sourceLanguage);
}

/** Returns the catalog's code for a book's language tag, or null when no model translates from it. */
export function matchSourceLanguage(tag: string): string | null {
  const { languageCode } = parseLanguageTag(tag);
  const code = LANGUAGE_ALIASES.get(languageCode) ?? languageCode;
  return listSourceLanguages().includes(code) ? code : null;
}

export function findRoute(sourceLanguage: string, targetLanguage: string): Route | null {
  if (sourceLanguage === targetLanguage) return null;
  const steps = listSteps();
  const findStep = (source: string, target: string) =>
    steps.find((step) => step.source === source && step.target === target);
  const directStep = findStep(sourceLanguage, targetLanguage);
  if (directStep) return [directStep];
  const firstStep = findStep(sourceLanguage, PIVOT_LANGUAGE);
  const secondStep = findStep(PIVOT_LANGUAGE, targetLanguage);
  return firstStep && secondStep ? [firstStep, secondStep] : null;
}
