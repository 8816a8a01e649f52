import { findFloorIndex, getItemAt } from '@/utils/arrays';

/** The estimated or measured heights of all sections. A distance is measured from the start of the book. */
export class SectionHeights {
  private readonly tops: number[] = [];

  constructor(private readonly heights: number[]) {
    this.updateTops(0);
  }

  getTop(sectionIndex: number): number {
    return getItemAt(this.tops, sectionIndex);
  }

  getHeight(sectionIndex: number): number {
    return getItemAt(this.heights, sectionIndex);
  }

  getTotalHeight(): number {
    const lastIndex = this.heights.length - 1;
    return this.getTop(lastIndex) + this.getHeight(lastIndex);
  }

  /** Returns the change in height. */
  setHeight(sectionIndex: number, height: number): number {
    const change = height - this.getHeight(sectionIndex);
    this.heights[sectionIndex] = height;
    if (change !== 0) this.updateTops(sectionIndex + 1);
    return change;
  }

  findSectionIndex(distance: number): number {
    return findFloorIndex(this.tops, (top) => top <= distance);
  }

  listSectionsBetween(top: number, bottom: number): number[] {
    const firstIndex = this.findSectionIndex(top);
    const sectionCount = this.findSectionIndex(bottom - 1) - firstIndex + 1;
    return Array.from({ length: sectionCount }, (_, index) => firstIndex + index);
  }

  private updateTops(startIndex: number): void {
    for (let index = startIndex; index < this.heights.length; index++)
      this.tops[index] = index === 0 ? 0 : this.getTop(index - 1) + this.getHeight(index - 1);
  }
}
