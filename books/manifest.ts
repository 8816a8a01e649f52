import { findFloorIndex, getItemAt } from '@/utils/arrays';
import { clampNumber } from '@/utils/numbers';

import type { TextPosition } from './text/types';

export interface TocEntry {
  readonly label: string;
  /** 0 for a top-level entry. */
  readonly depth: number;
  /** Null when the target of the entry does not exist. */
  readonly position: TextPosition | null;
}

/** A page number as printed in the book. */
interface PageLabel {
  readonly label: string;
  readonly position: TextPosition;
}

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

export type PageSpread = 'left' | 'right' | 'center';

/** One spine item, or one part of a spine item that was split. */
export interface EpubSection {
  readonly spineIndex: number;
  /** CFI of the first character of the section. */
  readonly startCfi: string;
  readonly textLength: number;
  /** The sum of `weight` over all earlier sections. */
  readonly startWeight: number;
  /** The size of the section for progress: its characters, plus a constant for each image. */
  readonly weight: number;
  readonly isLinear: boolean;
  readonly isFixedLayout: boolean;
  /** Null for a reflowable section, and for a fixed-layout one that takes the size of its image. */
  readonly viewport: Viewport | null;
  readonly pageSpread: PageSpread | null;
}

interface BaseManifest {
  readonly direction: 'ltr' | 'rtl';
  readonly toc: readonly TocEntry[];
  readonly pageLabels: readonly PageLabel[];
  /** The index of the first section in each text chunk file. */
  readonly chunkStartIndexes: readonly number[];
}

export interface EpubManifest extends BaseManifest {
  readonly format: 'epub';
  readonly sections: readonly EpubSection[];
  readonly allowsSpreads: boolean;
  readonly language: string | null;
}

/** Each page of a PDF is one section of the text layer. */
export interface PdfManifest extends BaseManifest {
  readonly format: 'pdf';
  readonly pageCount: number;
}

export type BookManifest = EpubManifest | PdfManifest;

/** The weight of one EPUB page. Page numbers are therefore independent of the font and the screen. */
export const EPUB_PAGE_WEIGHT = 1500;

function getTotalWeight({ sections }: EpubManifest): number {
  const lastSection = getItemAt(sections, sections.length - 1);
  return lastSection.startWeight + lastSection.weight;
}

function getWeightBefore({ sections }: EpubManifest, position: TextPosition): number {
  const { startWeight, weight, textLength } = getItemAt(sections, position.sectionIndex);
  return startWeight + weight * Math.min(position.offset / Math.max(textLength, 1), 1);
}

export function getPageCount(manifest: BookManifest): number {
  return manifest.format === 'pdf'
    ? manifest.pageCount
    : Math.ceil(getTotalWeight(manifest) / EPUB_PAGE_WEIGHT);
}

export function getPageIndex(manifest: BookManifest, position: TextPosition): number {
  if (manifest.format === 'pdf') return position.sectionIndex;
  return Math.min(
    Math.floor(getWeightBefore(manifest, position) / EPUB_PAGE_WEIGHT),
    getPageCount(manifest) - 1,
  );
}

/** Returns the first position of the page `pageIndex`. */
export function getPagePosition(manifest: BookManifest, pageIndex: number): TextPosition {
  const validPageIndex = clampNumber(pageIndex, 0, getPageCount(manifest) - 1);
  if (manifest.format === 'pdf') return { sectionIndex: validPageIndex, offset: 0 };
  const targetWeight = validPageIndex * EPUB_PAGE_WEIGHT;
  const sectionIndex = findFloorIndex(manifest.sections, (section) => section.startWeight <= targetWeight);
  const { startWeight, weight, textLength } = getItemAt(manifest.sections, sectionIndex);
  return { sectionIndex, offset: Math.ceil(((targetWeight - startWeight) * textLength) / weight) };
}

/** Returns the fraction of the book, from 0 to 1, that is read at `position`. */
export function getProgress(manifest: BookManifest, position: TextPosition): number {
  if (manifest.format === 'pdf') return (position.sectionIndex + 1) / manifest.pageCount;
  return getWeightBefore(manifest, position) / getTotalWeight(manifest);
}

export function getChunkIndex(manifest: BookManifest, sectionIndex: number): number {
  return findFloorIndex(manifest.chunkStartIndexes, (startIndex) => startIndex <= sectionIndex);
}
