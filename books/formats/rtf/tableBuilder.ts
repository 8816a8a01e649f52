import { createElement, type MarkupElement, type MarkupNode } from '@/books/xml/markupTree';

interface CellDefinition {
  /** True when the cell is merged into the one on its left, or the one above it. */
  isMergedLeft?: boolean;
  isMergedUp?: boolean;
  /** The position of the right edge in twips. */
  rightEdge?: number;
}

interface Row {
  readonly cells: readonly MarkupNode[][];
  readonly definitions: readonly CellDefinition[];
  readonly isHeader: boolean;
}

function increaseSpan({ attributes }: MarkupElement, name: 'colspan' | 'rowspan', amount: number): void {
  attributes[name] = String(Number(attributes[name] ?? 1) + amount);
}

/** Collects consecutive rows. RTF has no table element, and defines the cells of each row separately. */
export class TableBuilder {
  private rows: Row[] = [];
  private cells: MarkupNode[][] = [];
  private definitions: CellDefinition[] = [];
  private nextDefinition: CellDefinition = {};
  private isHeaderRow = false;

  get hasOpenRow(): boolean {
    return this.cells.length > 0;
  }

  handleControl(name: string, parameter: number | null): void {
    if (name === 'trowd') {
      this.definitions = [];
      this.isHeaderRow = false;
    } else if (name === 'cellx') {
      this.definitions.push({ ...this.nextDefinition, rightEdge: parameter ?? 0 });
      this.nextDefinition = {};
    } else if (name === 'trhdr') this.isHeaderRow = true;
    else if (name === 'clmrg') this.nextDefinition.isMergedLeft = true;
    else if (name === 'clvmrg') this.nextDefinition.isMergedUp = true;
  }

  addCell(blocks: MarkupNode[]): void {
    this.cells.push(blocks);
  }

  endRow(): void {
    if (!this.hasOpenRow) return;
    this.rows.push({ cells: this.cells, definitions: this.definitions, isHeader: this.isHeaderRow });
    this.cells = [];
  }

  /** Returns the collected rows as a table and starts a new one. Returns null when there are no rows. */
  takeTable(): MarkupElement | null {
    this.endRow();
    if (this.rows.length === 0) return null;
    // A cell spans one column for each distinct cell edge that it covers.
    const edges = new Set(
      this.rows.flatMap(({ cells, definitions }) =>
        cells.map((_, index) => definitions[index]?.rightEdge ?? Infinity),
      ),
    );
    const sortedEdges = [...edges].sort((first, second) => first - second);
    const columnEndsByEdge = new Map<number | undefined, number>(
      sortedEdges.map((edge, index) => [edge, index + 1]),
    );
    const cellsByColumn = new Map<number, MarkupElement>();

    const rows = this.rows.map(({ cells, definitions, isHeader }) => {
      const rowCells: MarkupElement[] = [];
      let column = 0;
      for (const [index, blocks] of cells.entries()) {
        const { isMergedLeft, isMergedUp, rightEdge } = definitions[index] ?? {};
        const columnCount = Math.max((columnEndsByEdge.get(rightEdge) ?? 0) - column, 1);
        const leftCell = rowCells.at(-1);
        const upperCell = cellsByColumn.get(column);
        if (isMergedLeft && leftCell) increaseSpan(leftCell, 'colspan', columnCount);
        else if (isMergedUp && upperCell) increaseSpan(upperCell, 'rowspan', 1);
        else {
          const colspan = columnCount > 1 ? String(columnCount) : undefined;
          const cell = createElement(isHeader ? 'th' : 'td', { colspan }, blocks);
          rowCells.push(cell);
          cellsByColumn.set(column, cell);
        }
        column += columnCount;
      }
      return createElement('tr', {}, rowCells);
    });
    this.rows = [];
    return createElement('table', {}, rows);
  }
}
