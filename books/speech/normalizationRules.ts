type WordForms = readonly [singular: string, plural: string];

export interface NormalizationRules {
  /** Expansions by the abbreviation without its final period. */
  abbreviations: Readonly<Record<string, string>>;
  /** The major and minor unit by currency symbol. */
  currencies: Readonly<Record<string, readonly [major: WordForms, minor: WordForms]>>;
  /** Joins the major and the minor amount. */
  conjunction: string;
  /** Precedes the currency after a word such as "million". */
  scalePreposition: string;
  /** Matches the words that a Roman numeral can follow. */
  divisionPattern: RegExp;
}

export const NORMALIZATION_RULES: Readonly<Record<string, NormalizationRules>> = {
  en: {
    abbreviations: {
      Adm: 'Admiral',
      Capt: 'Captain',
      Col: 'Colonel',
      Dr: 'Doctor',
      Esq: 'Esquire',
      Gen: 'General',
      Gov: 'Governor',
      Hon: 'Honourable',
      Jr: 'Junior',
      Lieut: 'Lieutenant',
      Lt: 'Lieutenant',
      Maj: 'Major',
      Mr: 'Mister',
      Mrs: 'Missus',
      Ms: 'Miz',
      Mt: 'Mount',
      Prof: 'Professor',
      Rev: 'Reverend',
      Sgt: 'Sergeant',
      Sr: 'Senior',
      'e.g': 'for example',
      etc: 'et cetera',
      'i.e': 'that is',
      viz: 'namely',
      vs: 'versus',
    },
    currencies: {
      $: [
        ['dollar', 'dollars'],
        ['cent', 'cents'],
      ],
      '£': [
        ['pound', 'pounds'],
        ['penny', 'pence'],
      ],
      '€': [
        ['euro', 'euros'],
        ['cent', 'cents'],
      ],
    },
    conjunction: 'and',
    scalePreposition: '',
    divisionPattern: /^(act|book|canto|chapter|letter|part|scene|section|volume|war)$/i,
  },
  fr: {
    abbreviations: {
      Dr: 'docteur',
      M: 'monsieur',
      MM: 'messieurs',
      Mgr: 'monseigneur',
      St: 'saint',
      Ste: 'sainte',
    },
    currencies: {
      $: [
        ['dollar', 'dollars'],
        ['centime', 'centimes'],
      ],
      '£': [
        ['livre', 'livres'],
        ['penny', 'pence'],
      ],
      '€': [
        ['euro', 'euros'],
        ['centime', 'centimes'],
      ],
    },
    conjunction: 'et',
    scalePreposition: 'de',
    divisionPattern: /^(acte|chapitre|livre|partie|scène|tome)$/i,
  },
  es: {
    abbreviations: {
      Dr: 'doctor',
      Dra: 'doctora',
      Dña: 'doña',
      Sr: 'señor',
      Sra: 'señora',
      Srta: 'señorita',
      Ud: 'usted',
      Uds: 'ustedes',
    },
    currencies: {
      $: [
        ['dólar', 'dólares'],
        ['centavo', 'centavos'],
      ],
      '£': [
        ['libra', 'libras'],
        ['penique', 'peniques'],
      ],
      '€': [
        ['euro', 'euros'],
        ['céntimo', 'céntimos'],
      ],
    },
    conjunction: 'con',
    scalePreposition: 'de',
    divisionPattern: /^(acto|capítulo|escena|libro|parte|siglo|tomo)$/i,
  },
  pt: {
    abbreviations: {
      Av: 'avenida',
      Dr: 'doutor',
      Dra: 'doutora',
      Prof: 'professor',
      Sr: 'senhor',
      Sra: 'senhora',
      Srta: 'senhorita',
    },
    currencies: {
      R$: [
        ['real', 'reais'],
        ['centavo', 'centavos'],
      ],
      $: [
        ['dólar', 'dólares'],
        ['centavo', 'centavos'],
      ],
      '€': [
        ['euro', 'euros'],
        ['cêntimo', 'cêntimos'],
      ],
    },
    conjunction: 'e',
    scalePreposition: 'de',
    divisionPattern: /^(ato|canto|capítulo|cena|livro|parte|século|tomo)$/i,
  },
};
