import { mkdir, writeFile } from 'node:fs/promises';

import { renderAsync } from '@resvg/resvg-js';

import { BRAND_MARK_PATH, BRAND_MARK_SIZE } from '@/constants/brandMark';
import { fixedColors, headerGradients, type Gradient } from '@/constants/tokens';

interface IconSpec {
  pixelSize: number;
  /** The height of the mark as a fraction of the icon. */
  markScale: number;
  /** The background, which is transparent when omitted. */
  gradient?: Gradient;
  cornerRadiusPercent?: number;
}

/** Android launchers may crop everything outside a circle of 61% of an adaptive icon. */
const ADAPTIVE_MARK_SCALE = 0.46;

const ICON_SPECS: Record<string, IconSpec> = {
  icon: { pixelSize: 1024, markScale: 0.7, gradient: headerGradients.light },
  'adaptive-foreground': { pixelSize: 432, markScale: ADAPTIVE_MARK_SCALE },
  'adaptive-background': { pixelSize: 432, markScale: 0, gradient: headerGradients.light },
  'notification-icon': { pixelSize: 96, markScale: 0.92 },
  splash: { pixelSize: 512, markScale: 0.7, gradient: headerGradients.light, cornerRadiusPercent: 23 },
  favicon: { pixelSize: 96, markScale: 0.8, gradient: headerGradients.light, cornerRadiusPercent: 23 },
};

function createBackgroundMarkup(gradient: Gradient, cornerRadiusPercent = 0): string {
  const stops = gradient.map(
    (color, index) => `<stop offset="${index / (gradient.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="background" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadiusPercent}%" fill="url(#background)"/>`;
}

async function renderIcon({
  pixelSize,
  markScale,
  gradient,
  cornerRadiusPercent,
}: IconSpec): Promise<Buffer> {
  const margin = (BRAND_MARK_SIZE * (1 - markScale)) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}">
    ${gradient ? createBackgroundMarkup(gradient, cornerRadiusPercent) : ''}
    <path d="${BRAND_MARK_PATH}" fill="${fixedColors.white}" transform="translate(${margin} ${margin}) scale(${markScale})"/>
  </svg>`;
  const image = await renderAsync(svg, {
    fitTo: { mode: 'width', value: pixelSize },
    font: { loadSystemFonts: false },
  });
  return image.asPng();
}

export async function buildIcons(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all(
    Object.entries(ICON_SPECS).map(async ([name, spec]) =>
      writeFile(`${outputDirectory}/${name}.png`, await renderIcon(spec)),
    ),
  );
}
