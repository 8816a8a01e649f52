import { readdir, readFile } from 'node:fs/promises';

/** One published model archive, as its README describes it. Language labels look like `cmn_Hans`. */
export interface Release {
  url: string;
  sourceLabels: string[];
  targetLabels: string[];
  requiresTargetToken: boolean;
  maxSizeBytes: number;
  /** chrF on the JW300 test set, by `source-target`. */
  jw300Scores: Map<string, number>;
}

const LAYER_PARAMETER_COUNT = 44_200_000;
const EMBEDDING_SIZE = 512;
const DEFAULT_PIECE_THOUSANDS = 32;

/** The publisher lists no sizes. This is the size of float32 weights whose two vocabularies share no piece. */
function estimateMaxSize(preprocessing: string): number {
  const [, source = DEFAULT_PIECE_THOUSANDS, target = DEFAULT_PIECE_THOUSANDS] =
    /spm(\d+)k,spm(\d+)k/.exec(preprocessing) ?? [];
  const parameterCount = LAYER_PARAMETER_COUNT + (Number(source) + Number(target)) * 1000 * EMBEDDING_SIZE;
  return Math.ceil((parameterCount * Float32Array.BYTES_PER_ELEMENT) / 1e7) * 1e7;
}

/** Returns null unless `text` describes a base-size Transformer with SentencePiece and one vocabulary. */
function parseRelease(text: string, directoryName: string): Release | null {
  const getField = (name: string) => text.split(`\n* ${name}: `)[1]?.split('\n')[0]?.trim();
  const url = /\((https:.*\.zip)\)/.exec(getField('download') ?? '')?.[1];
  const preprocessing = getField('pre-processing') ?? '';
  const isBaseModel = /^transformer(-align)?$/.test(getField('model') ?? '');
  if (!url || url.includes('sepvoc') || !isBaseModel || !preprocessing.includes('SentencePiece')) return null;

  const [sourceName = '', targetName = ''] = directoryName.split('-');
  const tokenLabels = getField('valid language labels')?.replace(/[<>]/g, '');
  const scoreRows = text.matchAll(/^\| JW300\.(\w+)\.(\w+)\s*\|[^|]+\|\s*([\d.]+)/gm);
  return {
    url,
    sourceLabels: (getField('source language(s)') ?? sourceName).split(/[ +]/),
    targetLabels: (tokenLabels || (getField('target language(s)') ?? targetName)).split(/[ +]/),
    requiresTargetToken: text.includes('initial language token is required'),
    maxSizeBytes: estimateMaxSize(preprocessing),
    jw300Scores: new Map(Array.from(scoreRows, (row) => [`${row[1]}-${row[2]}`, Number(row[3])])),
  };
}

/** Reads `models/<pair>/README.md` of a checkout of OPUS-MT-train or Tatoeba-Challenge. */
export async function loadReleases(repositoryDirectory: string): Promise<Release[]> {
  const paths = await readdir(`${repositoryDirectory}/models`, { recursive: true });
  const releases: Release[] = [];
  for (const path of paths.sort()) {
    const [directoryName = '', fileName] = path.split('/');
    if (fileName !== 'README.md') continue;
    const readme = await readFile(`${repositoryDirectory}/models/${path}`, 'utf8');
    releases.push(...readme.split(/^# /m).flatMap((text) => parseRelease(text, directoryName) ?? []));
  }
  return releases;
}
