import { existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';

import type { LanguagePair, ModelPack } from '@/features/translate/services/catalog';

import { loadReleases, type Release } from './releases';

const OUTPUT_PATH = 'features/translate/data/modelPacks.json';
/** In order of preference. A language pair is judged on the first test set that covers it. */
const MIN_SCORES = { 'flores101-devtest': 0.3, 'tatoeba-test-v2021-08-07': 0.35, jw300: 0.4 };
const MIN_STANDARD_SCORE = 0.45;
const MAX_STANDARD_LANGUAGE_COUNT = 12;
/** chrF counts character n-grams, so equal quality scores about half in these scripts. */
const DENSE_SCRIPT_LANGUAGES = ['zh', 'ja', 'ko'];
/** The labels that stand for a language, best first, where its ISO 639 code is not enough. */
const PREFERRED_LABELS: Record<string, string[]> = {
  zh: ['cmn_Hans', 'zho_Hans', 'zh_CN', 'cmn', 'zho', 'zh'],
  nb: ['nob', 'nb', 'nor', 'no'],
  ro: ['ron', 'ro'],
  sr: ['srp_Cyrl', 'srp'],
};
/** A sign language, and labels that CLDR would merge into Serbian and Romanian despite their scripts. */
const EXCLUDED_LABELS = ['ase', 'cnr', 'hbs', 'mol'];

type TestSet = keyof typeof MIN_SCORES;
interface Score {
  pairName: string;
  testSet: TestSet;
  url: string;
  chrF: number;
}

const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

/** Returns null for a language that has no CLDR name, and for a script other than its usual one. */
function getLanguageCode(label: string): string | null {
  const preferredEntry = Object.entries(PREFERRED_LABELS).find(([, labels]) => labels.includes(label));
  if (preferredEntry) return preferredEntry[0];
  const [, code, script] = /^([a-z]{2,3})(?:_([A-Z][a-z]{3}))?$/.exec(label) ?? [];
  if (!code || EXCLUDED_LABELS.includes(code)) return null;
  const locale = new Intl.Locale(code).maximize();
  return languageNames.of(locale.language) && (!script || script === locale.script) ? locale.language : null;
}

function findLabel(labels: string[], languageCode: string, scoredLabels: string[]): string | undefined {
  const candidates = PREFERRED_LABELS[languageCode] ?? [...scoredLabels, ...labels];
  return candidates.find((label) => labels.includes(label) && getLanguageCode(label) === languageCode);
}

async function loadScores(leaderboardDirectory: string, releases: Release[]): Promise<Score[]> {
  const scores: Score[] = [];
  for (const testSet of Object.keys(MIN_SCORES) as TestSet[]) {
    for (const pairName of await readdir(`${leaderboardDirectory}/scores`)) {
      const path = `${leaderboardDirectory}/scores/${pairName}/${testSet}/chrf-scores.txt`;
      if (!existsSync(path)) continue;
      for (const [, chrF, url = ''] of (await readFile(path, 'utf8')).matchAll(/^([\d.]+)\t(\S+)/gm)) {
        scores.push({ pairName, testSet, url, chrF: Number(chrF) });
      }
    }
  }
  for (const { url, jw300Scores } of releases) {
    for (const [pairName, chrF] of jw300Scores) scores.push({ pairName, testSet: 'jw300', url, chrF });
  }
  // A few leaderboard rows hold a percentage where the others hold a fraction.
  return scores.filter(({ chrF }) => chrF < 1);
}

function createPair({ pairName, testSet, chrF }: Score, release: Release): LanguagePair | null {
  const scoredLabels = pairName.split('-');
  const [source, target] = scoredLabels.map(getLanguageCode);
  if (!source || !target || (source === 'en') === (target === 'en')) return null;
  const targetLabel = findLabel(release.targetLabels, target, scoredLabels);
  if (!targetLabel || !findLabel(release.sourceLabels, source, scoredLabels)) return null;
  const adjustedScore = DENSE_SCRIPT_LANGUAGES.includes(target) ? chrF * 1.8 : chrF;
  if (adjustedScore < MIN_SCORES[testSet]) return null;

  const languages = new Set([...release.sourceLabels, ...release.targetLabels].map(getLanguageCode));
  const isStandard =
    testSet === 'flores101-devtest' &&
    adjustedScore >= MIN_STANDARD_SCORE &&
    languages.size <= MAX_STANDARD_LANGUAGE_COUNT;
  const targetToken = release.requiresTargetToken ? `>>${targetLabel}<<` : null;
  return { source, target, targetToken, isBasic: !isStandard, testSet, chrF };
}

function selectPacks(releases: Release[], scores: Score[]): ModelPack[] {
  const releasesByUrl = new Map(releases.map((release) => [release.url, release]));
  const selections = new Map<string, { pair: LanguagePair; release: Release }>();
  for (const score of scores) {
    const release = releasesByUrl.get(score.url);
    const pair = release && createPair(score, release);
    if (!pair) continue;
    const key = `${pair.source}-${pair.target}`;
    const bestPair = selections.get(key)?.pair;
    if (!bestPair || (bestPair.testSet === pair.testSet && pair.chrF > bestPair.chrF)) {
      selections.set(key, { pair, release });
    }
  }

  const packs = new Map<string, ModelPack>();
  for (const { pair, release } of selections.values()) {
    const { url, maxSizeBytes } = release;
    const id = url.split('/').slice(-2).join('-').replace('.zip', '').replace(/\W/g, '-');
    packs.set(id, { id, url, maxSizeBytes, pairs: [...(packs.get(id)?.pairs ?? []), pair] });
  }
  return [...packs.values()].sort((first, second) => first.id.localeCompare(second.id));
}

async function buildCatalog([leaderboardDirectory, ...modelDirectories]: string[]): Promise<void> {
  if (!leaderboardDirectory || modelDirectories.length === 0) {
    throw new Error('Usage: buildCatalog.ts <OPUS-MT-leaderboard> <OPUS-MT-train> <Tatoeba-Challenge>');
  }
  const releases = (await Promise.all(modelDirectories.map(loadReleases))).flat();
  const packs = selectPacks(releases, await loadScores(leaderboardDirectory, releases));
  await writeFile(OUTPUT_PATH, `[\n${packs.map((pack) => JSON.stringify(pack)).join(',\n')}\n]\n`);
}

void buildCatalog(process.argv.slice(2));
