import { OPS, Util, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { convertRectToRegion, type PageRegion } from './pageRegion';

const IDENTITY_MATRIX = [1, 0, 0, 1, 0, 0];
/** A PDF draws every image into the unit square of the current transformation. */
const UNIT_SQUARE = [0, 0, 1, 1];

/** Returns the bounds of each raster image on `page`. */
export async function listImageRegions(page: PDFPageProxy): Promise<PageRegion[]> {
  const { fnArray: operators, argsArray } = await page.getOperatorList();
  const regions: PageRegion[] = [];
  const savedMatrices: number[][] = [];
  let matrix = IDENTITY_MATRIX;
  for (const [index, operator] of operators.entries()) {
    const operands = argsArray[index];
    switch (operator) {
      case OPS.save:
        savedMatrices.push(matrix);
        break;
      case OPS.paintFormXObjectBegin:
        savedMatrices.push(matrix);
        matrix = Util.transform(matrix, operands[0] ?? IDENTITY_MATRIX);
        break;
      case OPS.restore:
      case OPS.paintFormXObjectEnd:
        matrix = savedMatrices.pop() ?? IDENTITY_MATRIX;
        break;
      case OPS.transform:
        matrix = Util.transform(matrix, operands);
        break;
      case OPS.paintImageXObject:
        regions.push(convertRectToRegion(page, Util.getAxialAlignedBoundingBox(UNIT_SQUARE, matrix)));
    }
  }
  return regions;
}
