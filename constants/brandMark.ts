/** The width and height of the coordinate system of BRAND_MARK_PATH. */
export const BRAND_MARK_SIZE = 100;

/** A bookmark ribbon that ends in a leaf. The notch of the ribbon continues as the midrib and the veins. */
export const BRAND_MARK_PATH = [
  // Outline
  'M22 94V52C22 25 42 12 59.5 2.6Q62 1.3 62.6 4C66 19 78 28 78 52V94Q78 98.5 74.4 95.8L52.3 79.5',
  // Right veins
  'Q52 73 52.2 67Q64 61 70.5 49Q62 57 52.5 61Q52.8 54 53.5 47Q61.5 42 65.5 33.5Q60 39 54 42Q55 31 57.5 18',
  // Left veins
  'Q52.5 30 50.5 41Q44 37 40 29.5Q41.5 40 49.6 46.5Q48.6 53 48.2 60.5Q37 55 30 45Q35 59 47.8 66.5',
  'Q47.5 73 47.7 79.5L25.6 95.8Q22 98.5 22 94Z',
].join('');
