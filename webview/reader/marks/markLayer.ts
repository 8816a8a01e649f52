import type { Mark, MarkBatch } from '../protocol';
import { listRenderedSections, subscribeToSections, type RenderedSection } from '../text/renderedSections';
import { listDisplayedSections, listRangeRects } from './geometry';

/** Covers the gap between two lines of one mark. */
const HIT_SLOP_PX = 4;
/** The thickness of an underline relative to the line height. */
const UNDERLINE_RATIO = 0.07;

/** A custom tag name and `all: unset` keep the stylesheets of the book from applying. */
function createBox(section: RenderedSection, tagName: string, style: Partial<CSSStyleDeclaration> = {}) {
  const element = section.document.createElement(tagName);
  element.style.cssText = 'all: unset; position: absolute; top: 0; left: 0';
  Object.assign(element.style, style);
  return element;
}

/** The opacity belongs to the parent, so that overlapping rectangles do not darken each other. */
function createMarkElement(section: RenderedSection, mark: Mark, rects: DOMRect[]): HTMLElement {
  const origin = section.markContainer.getBoundingClientRect();
  const element = createBox(section, 'reader-mark', {
    opacity: String(mark.opacity),
    mixBlendMode: 'var(--mark-blend-mode, multiply)',
  });
  for (const { left, top, width, height } of rects) {
    element.append(
      createBox(section, 'reader-mark-rect', {
        left: `${left - origin.left}px`,
        top: `${top - origin.top}px`,
        width: `${width}px`,
        height: `${height}px`,
        backgroundColor: mark.color,
        boxShadow: mark.isUnderlined ? `0 ${Math.ceil(height * UNDERLINE_RATIO)}px currentcolor` : '',
      }),
    );
  }
  return element;
}

/** Holds the marks of the whole book and draws those of each rendered section after every layout. */
export class MarkLayer {
  private readonly marksByGroup = new Map<string, Mark[]>();

  constructor() {
    subscribeToSections({
      onLayout: (section) => {
        for (const groupName of this.marksByGroup.keys()) this.drawGroup(section, groupName);
      },
    });
  }

  applyBatch({ groupName, marks, isFirst, isLast }: MarkBatch): void {
    const previousMarks = isFirst ? [] : (this.marksByGroup.get(groupName) ?? []);
    this.marksByGroup.set(groupName, [...previousMarks, ...marks]);
    if (isLast) for (const section of listRenderedSections()) this.drawGroup(section, groupName);
  }

  /** Returns the topmost pressable mark under `event`. */
  findPressedMark({ clientX, clientY, view }: PointerEvent): Mark | undefined {
    const sections = view ? listDisplayedSections(view.document) : [];
    const containsPointer = ({ left, top, right, bottom }: DOMRect) =>
      Math.max(left - clientX, clientX - right, top - clientY, clientY - bottom) <= HIT_SLOP_PX;
    return [...this.marksByGroup.values()]
      .flat()
      .findLast(
        ({ isPressable, range }) =>
          isPressable && sections.some((section) => listRangeRects(section, range).some(containsPointer)),
      );
  }

  private drawGroup(section: RenderedSection, groupName: string): void {
    const group = createBox(section, 'reader-mark-group');
    group.dataset.name = groupName;
    for (const mark of this.marksByGroup.get(groupName) ?? []) {
      const rects = listRangeRects(section, mark.range);
      if (rects.length > 0) group.append(createMarkElement(section, mark, rects));
    }
    section.markContainer.querySelector(`[data-name="${CSS.escape(groupName)}"]`)?.remove();
    if (group.hasChildNodes()) section.markContainer.append(group);
  }
}
