/** One point of an EPUB Canonical Fragment Identifier, in the original content document. */
export interface CfiPoint {
  readonly spineIndex: number;
  /** Child steps from the root element: even for an element, odd for the text between elements. */
  readonly steps: readonly number[];
  /** A character offset in text. For an element, 0 is before it and 1 is after it. */
  readonly offset: number;
}

/** The spine is the third child element of `<package>`. */
const SPINE_STEP = 6;

function formatPath({ spineIndex, steps, offset }: CfiPoint): string {
  const isText = (steps.at(-1) ?? 0) % 2 === 1;
  const suffix = isText || offset > 0 ? `:${offset}` : '';
  return `/${SPINE_STEP}/${(spineIndex + 1) * 2}!/${steps.join('/')}${suffix}`;
}

function parsePath(path: string): CfiPoint | null {
  const [, spineStep, steps, offset] = /^\/\d+\/(\d+)!\/([\d/]+)(?::(\d+))?$/.exec(path) ?? [];
  if (!spineStep || !steps) return null;
  return {
    spineIndex: Number(spineStep) / 2 - 1,
    steps: steps.split('/').map(Number),
    offset: Number(offset ?? 0),
  };
}

/** Formats a range CFI, or a point CFI when `start` and `end` are equal. */
export function formatCfi(start: CfiPoint, end: CfiPoint = start): string {
  const startPath = formatPath(start);
  const endPath = formatPath(end);
  if (startPath === endPath) return `epubcfi(${startPath})`;
  let commonLength = 0;
  while (startPath[commonLength] === endPath[commonLength]) commonLength++;
  const parentLength = startPath.lastIndexOf('/', commonLength - 1);
  return `epubcfi(${startPath.slice(0, parentLength)},${startPath.slice(parentLength)},${endPath.slice(parentLength)})`;
}

/** Parses a point or range CFI, ignoring its assertions. Returns null when `cfi` is malformed. */
export function parseCfi(cfi: string): { start: CfiPoint; end: CfiPoint } | null {
  const content = /^epubcfi\((.*)\)$/.exec(cfi)?.[1] ?? '';
  const [parentPath = '', startPath = '', endPath = ''] = content.replace(/\[[^\]]*\]/g, '').split(',');
  const start = parsePath(parentPath + startPath);
  const end = parsePath(parentPath + endPath);
  return start && end ? { start, end } : null;
}

/** Orders two points by document order. */
export function compareCfiPoints(first: CfiPoint, second: CfiPoint): number {
  if (first.spineIndex !== second.spineIndex) return first.spineIndex - second.spineIndex;
  for (let index = 0; index < Math.max(first.steps.length, second.steps.length); index++) {
    const difference = (first.steps[index] ?? -1) - (second.steps[index] ?? -1);
    if (difference !== 0) return difference;
  }
  return first.offset - second.offset;
}
