import type { EpubManifest } from '@/books/manifest';
import { findSourcePoint, getTextOffset, type RangeEdge, type TextRun } from '@/books/text/textBuilder';
import { findFloorIndex } from '@/utils/arrays';

import { compareCfiPoints, parseCfi, type CfiPoint } from './cfi';

/** The text runs of one section. `path` holds the CFI steps of the source node, such as `4/2/1`. */
export type CfiMap = readonly (readonly [
  path: string,
  sourceOffset: number,
  textOffset: number,
  length: number,
])[];

const BODY_PATH = '4';

function expandRuns(cfiMap: CfiMap): TextRun<string>[] {
  return cfiMap.map(([source, sourceOffset, textOffset, length]) => ({
    source,
    sourceOffset,
    textOffset,
    length,
  }));
}

function createPoint(spineIndex: number, path: string, offset: number): CfiPoint {
  return { spineIndex, steps: path.split('/').map(Number), offset };
}

export function convertOffsetToCfiPoint(
  cfiMap: CfiMap,
  spineIndex: number,
  textOffset: number,
  edge: RangeEdge,
): CfiPoint {
  const point = findSourcePoint(expandRuns(cfiMap), textOffset, edge);
  return createPoint(spineIndex, point?.source ?? BODY_PATH, point?.sourceOffset ?? 0);
}

/** A point outside every run, such as collapsed whitespace or an element, maps to the text after it. */
export function convertCfiPointToOffset(cfiMap: CfiMap, point: CfiPoint): number {
  const runs = expandRuns(cfiMap);
  const isAtOrBefore = (run: TextRun<string>) =>
    compareCfiPoints(createPoint(point.spineIndex, run.source, run.sourceOffset), point) <= 0;
  const runIndex = findFloorIndex(runs, isAtOrBefore);
  const run = runs[runIndex];
  if (!run || !isAtOrBefore(run)) return 0;
  if (run.source === point.steps.join('/')) return getTextOffset(run, point.offset);
  return runs[runIndex + 1]?.textOffset ?? run.textOffset + run.length;
}

export function findSectionIndex(manifest: EpubManifest, point: CfiPoint): number {
  const firstSection = manifest.sections.find((section) => section.spineIndex === point.spineIndex);
  return findFloorIndex(manifest.sections, (section) => {
    const start = parseCfi(section.startCfi)?.start;
    return section === firstSection || (start !== undefined && compareCfiPoints(start, point) <= 0);
  });
}
