import { HEADING_KINDS, matchHeading, type HeadingMatch } from './matchHeading';

interface CandidateLine {
  readonly text: string;
  /** True when the line is a paragraph of its own, with no line directly above it. */
  readonly isIsolated: boolean;
}

interface Heading {
  readonly level: number;
  readonly hasTitle: boolean;
}

type Candidate = HeadingMatch & { readonly lineIndex: number; readonly isIsolated: boolean };

/** This many headings with no text between them are a printed table of contents. */
const MIN_CONTENTS_LENGTH = 3;

function getRank({ kind }: HeadingMatch): number {
  return HEADING_KINDS.indexOf(kind === 'unnumbered' ? 'chapter' : kind);
}

/** Groups the candidates that are on consecutive lines. */
function listCandidateRuns(lines: readonly CandidateLine[]): Candidate[][] {
  const runs: Candidate[][] = [];
  for (const [lineIndex, { text, isIsolated }] of lines.entries()) {
    const match = matchHeading(text);
    if (!match) continue;
    if (runs.at(-1)?.at(-1)?.lineIndex !== lineIndex - 1) runs.push([]);
    runs.at(-1)?.push({ ...match, lineIndex, isIsolated });
  }
  return runs;
}

/** The first real headings can directly follow a table of contents, in which case they repeat its start. */
function removeContentsEntries(run: readonly Candidate[]): readonly Candidate[] {
  const ranks = run.map(getRank);
  const nestedStartIndex = ranks.findLastIndex((rank, index) => rank <= (ranks[index - 1] ?? rank));
  if (run.length < MIN_CONTENTS_LENGTH || nestedStartIndex < MIN_CONTENTS_LENGTH - 1) return run;
  const nestedHeadings = run.slice(nestedStartIndex);
  const repeatsStart = run
    .slice(0, Math.min(MIN_CONTENTS_LENGTH, nestedStartIndex))
    .some(({ label }) => label.toLowerCase() === nestedHeadings[0]?.label.toLowerCase());
  return repeatsStart ? nestedHeadings : [];
}

/** Finds the headings of a text without heading markup. The result is keyed by line index. */
export function findHeadings(lines: readonly CandidateLine[]): Map<number, Heading> {
  const candidates = listCandidateRuns(lines).flatMap(removeContentsEntries);
  const hasChapters = candidates.some(({ kind }) => kind === 'chapter');
  // In a book with named chapters, digits alone on a line are page numbers.
  const isNumeralHeading = ({ kind, label, isIsolated }: Candidate) =>
    kind === 'numeral' && isIsolated && !(hasChapters && /\d/.test(label));
  const hasNumeralHeadings = candidates.filter(isNumeralHeading).length > 1;
  const headings = candidates.filter(
    (candidate) => candidate.kind !== 'numeral' || (hasNumeralHeadings && isNumeralHeading(candidate)),
  );
  const usedKinds: string[] = HEADING_KINDS.filter((kind) =>
    headings.some((heading) => heading.kind === kind),
  );
  return new Map(
    headings.map(({ lineIndex, kind, hasTitle }) => [
      lineIndex,
      { level: Math.max(usedKinds.indexOf(kind), 0) + 1, hasTitle },
    ]),
  );
}
