import { ACTIVITY_BADGE_PATHS, type AppIconName } from '@/constants/appIcons';
import { BRAND_MARK_PATH, BRAND_MARK_SIZE } from '@/constants/brandMark';
import { appIconGradients, fixedColors, type Gradient } from '@/constants/tokens';

export interface IconSpec {
  pixelSize: number;
  /** The height of the mark as a fraction of the icon. */
  markScale: number;
  hasBackground: boolean;
  cornerRadiusPercent?: number;
}

export const FAVICON_SPEC: IconSpec = {
  pixelSize: 96,
  markScale: 0.8,
  hasBackground: true,
  cornerRadiusPercent: 23,
};

function createBackgroundMarkup(gradient: Gradient, cornerRadiusPercent = 0): string {
  const stops = gradient.map(
    (color, index) => `<stop offset="${index / (gradient.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="background" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadiusPercent}%" fill="url(#background)"/>`;
}

export function createIconSvg(
  name: AppIconName,
  { markScale, hasBackground, cornerRadiusPercent }: IconSpec,
): string {
  const margin = (BRAND_MARK_SIZE * (1 - markScale)) / 2;
  const path = BRAND_MARK_PATH + (name === 'Default' ? '' : ACTIVITY_BADGE_PATHS[name]);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}">
    ${hasBackground ? createBackgroundMarkup(appIconGradients[name], cornerRadiusPercent) : ''}
    <path d="${path}" fill="${fixedColors.white}" transform="translate(${margin} ${margin}) scale(${markScale})"/>
  </svg>`;
}
