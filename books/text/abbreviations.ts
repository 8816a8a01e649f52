function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(' '));
}

/** Titles and Latin abbreviations of English, French, Spanish, Portuguese and German that never end a sentence. */
export const NON_TERMINAL_ABBREVIATIONS = createWordSet(
  'Mr Mrs Ms Mx Messrs Dr Drs Prof Rev Revd Hon St Ste Mt Ft Fr Capt Col Gen Lt Lieut Maj Sgt Cpl Adm Cmdr ' +
    'Gov Sen Rep Pres Supt Insp MM Mme Mmes Mlle Mlles Mgr Pr Sr Sra Srta Sres Dra Dña Sto Sta Snr Snra ' +
    'Profa Exmo Exma Av Hr MR MRS DR ST e.g i.e cf viz vs v z.B bzw',
);

/** Lower-case abbreviations that do not end a sentence when a number follows. */
export const NUMBER_ABBREVIATIONS = createWordSet(
  'no nos nr n p pp pág págs vol vols ch chap cap fig figs art sec eq op c ca approx ' +
    'jan feb mar apr jun jul aug sep sept oct nov dec',
);
