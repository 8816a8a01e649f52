import {
  fixedColors,
  headerGradients,
  readingThemes,
  tileGradients,
  type Gradient,
} from '@/constants/tokens';

export interface CardBackground {
  colors: Gradient;
  textColor: string;
}

const { white, black } = fixedColors;
const { sepia } = readingThemes;

export const CARD_BACKGROUNDS = {
  sunset: { colors: headerGradients.light, textColor: white },
  ocean: { colors: tileGradients.teal, textColor: white },
  forest: { colors: tileGradients.green, textColor: white },
  ember: { colors: tileGradients.orange, textColor: white },
  violet: { colors: tileGradients.violet, textColor: white },
  paper: { colors: [sepia.page, sepia.bar], textColor: sepia.text },
  black: { colors: [black, black], textColor: white },
} as const satisfies Record<string, CardBackground>;

export type BackgroundName = keyof typeof CARD_BACKGROUNDS;
