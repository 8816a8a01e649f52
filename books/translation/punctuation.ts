const SHARED_MARKS = { '.': '。', '?': '？', '!': '！', ':': '：', ';': '；' };
const FULL_WIDTH_MARKS: Record<string, Record<string, string> | undefined> = {
  zh: { ...SHARED_MARKS, ',': '，' },
  ja: { ...SHARED_MARKS, ',': '、' },
};

/** The models are trained on ASCII punctuation, which is wrong after Chinese and Japanese characters. */
export function restorePunctuation(text: string, languageCode: string): string {
  const marks = FULL_WIDTH_MARKS[languageCode];
  if (!marks) return text;
  return text.replace(
    /([\u3040-\u30FF\u3400-\u9FFF]["')]?)([.,?!:;])(?!\.) ?/g,
    (_, precedingText: string, mark: string) => precedingText + marks[mark],
  );
}

export function getSentenceSeparator(precedingSentence: string): string {
  return /[\u3000-\u9FFF\uFF00-\uFFEF]$/.test(precedingSentence) ? '' : ' ';
}

export function joinSentences(sentences: readonly string[]): string {
  return sentences
    .map((sentence) => sentence + getSentenceSeparator(sentence))
    .join('')
    .trimEnd();
}
