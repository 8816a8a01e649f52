export type PartOfSpeech =
  | 'noun'
  | 'verb'
  | 'adjective'
  | 'adverb'
  | 'pronoun'
  | 'determiner'
  | 'preposition'
  | 'conjunction'
  | 'interjection';

export interface Sense {
  definition: string;
  examples: string[];
  synonyms: string[];
}

export interface DictionaryEntry {
  headword: string;
  /** Null in an imported dictionary, whose definitions are unstructured text. */
  partOfSpeech: PartOfSpeech | null;
  senses: Sense[];
  dictionaryName: string;
  /** Null when the dictionary does not state it. */
  languageCode: string | null;
}

export const MAX_WORD_LENGTH = 60;
export const MAX_SUGGESTION_COUNT = 6;
