import { expect, test } from 'vitest';

import { normalizeText } from '@/books/speech/normalizeText';
import { createPhonemizer } from '@/books/speech/phonemizer';
import { splitPhrases } from '@/books/speech/phrases';
import { encodePhonemes } from '@/books/speech/piperConfig';

import { readPhonemizerFile, TONE_VOICE_CONFIG } from '../../support/piperVoice';

const phonemizer = await createPhonemizer(readPhonemizerFile);

test.each([
  ['en', 'In 1984, 1905, 1900 and 2005.', 'In 19 84, 19 oh 5, 19 hundred and 2005.'],
  ['en', 'It held 1,984 men and 3.1415 tons.', 'It held 1,984 men and 3.1415 tons.'],
  ['en', 'From 1914–1918.', 'From 19 14 to 19 18.'],
  ['en', 'Pay $3.50, £1 or $0.01.', 'Pay 3 dollars and 50 cents, 1 pound or 1 cent.'],
  ['en', 'Pay $1500, £10,000 or $2.5 million.', 'Pay 1500 dollars, 10000 pounds or 2.5 million dollars.'],
  ['en', 'Capt. Roe met Mrs. J. Lee at No. 5.', 'Captain Roe met Missus J Lee at number 5.'],
  ['en', 'St. John lived in Baker St. then.', 'Saint John lived in Baker Street then.'],
  ['en', 'Chapter XIV', 'Chapter 14'],
  ['en', 'Henry VIII lost the book I read.', 'Henry the 8th lost the book I read.'],
  ['en', 'IT WAS late.', 'it was late.'],
  ['en', 'Wait—no.', 'Wait, no.'],
  ['fr', 'M. Dupont paie 3,50 €.', 'monsieur Dupont paie 3 euros et 50 centimes.'],
  ['fr', 'Au XIXe siècle.', 'Au 19ème siècle.'],
  ['es', 'El Sr. Pérez pagó 1.200 €.', 'El señor Pérez pagó 1200 euros.'],
  ['pt', 'O Sr. Silva pagou R$ 5,50.', 'O senhor Silva pagou 5 reais e 50 centavos.'],
  ['zh', '1984年他花了¥35。', '一九八四年他花了35元。'],
])('normalizes the %s sentence "%s"', (languageCode, sentence, expected) => {
  expect(normalizeText(sentence, languageCode)).toBe(expected);
});

test.each([
  ['en-us', 'Yes, 21 cats?', 'jˈɛs, twˈɛnti wˈʌn kˈæts?'],
  ['fr', 'Le ciel.', 'lə- sjˈɛl.'],
  ['es', 'La luz.', 'la lˈuθ.'],
  ['pt-br', 'O sol.', 'ʊ sˈɔl.'],
  ['cmn', '天空', 'thˈiɛ5n khˈonɡ5'],
])('converts %s text to IPA with its punctuation', async (espeakVoice, text, expected) => {
  expect(await phonemizer.convertToPhonemes(text, espeakVoice)).toBe(expected);
});

test('pads known phonemes between the start and end symbols', () => {
  expect(encodePhonemes('aßb', TONE_VOICE_CONFIG)).toEqual([1, 0, 10, 0, 11, 0, 2]);
});

test('starts a latency-critical sentence with its first clause', () => {
  const sentence = 'When the fog had lifted, the keeper walked down into the village to ask for news.';
  expect(splitPhrases(sentence, true).map(({ text }) => text)).toEqual([
    'When the fog had lifted,',
    'the keeper walked down into the village to ask for news.',
  ]);
});
