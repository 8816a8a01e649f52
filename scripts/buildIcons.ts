import { mkdir, writeFile } from 'node:fs/promises';

import { renderAsync } from '@resvg/resvg-js';

import { ACTIVITY_ICON_NAMES, type AppIconName } from '@/constants/appIcons';

import { createIconSvg, FAVICON_SPEC, type IconSpec } from './iconSvg';

/** Android launchers may crop everything outside a circle of 61% of an adaptive icon. */
const ADAPTIVE_MARK_SCALE = 0.46;

/** Rendered for the default icon and for each activity icon. */
const LAUNCHER_SPECS: Record<string, IconSpec> = {
  icon: { pixelSize: 1024, markScale: 0.7, hasBackground: true },
  'adaptive-foreground': { pixelSize: 432, markScale: ADAPTIVE_MARK_SCALE, hasBackground: false },
  'adaptive-background': { pixelSize: 432, markScale: 0, hasBackground: true },
};

const DEFAULT_SPECS: Record<string, IconSpec> = {
  ...LAUNCHER_SPECS,
  'notification-icon': { pixelSize: 96, markScale: 0.92, hasBackground: false },
  splash: { pixelSize: 512, markScale: 0.7, hasBackground: true, cornerRadiusPercent: 23 },
  favicon: FAVICON_SPEC,
};

async function writeIcon(filePath: string, iconName: AppIconName, spec: IconSpec): Promise<void> {
  const image = await renderAsync(createIconSvg(iconName, spec), {
    fitTo: { mode: 'width', value: spec.pixelSize },
    font: { loadSystemFonts: false },
  });
  await writeFile(filePath, image.asPng());
}

export async function buildIcons(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all([
    ...Object.entries(DEFAULT_SPECS).map(([specName, spec]) =>
      writeIcon(`${outputDirectory}/${specName}.png`, 'Default', spec),
    ),
    ...ACTIVITY_ICON_NAMES.flatMap((iconName) =>
      Object.entries(LAUNCHER_SPECS).map(([specName, spec]) =>
        writeIcon(`${outputDirectory}/${specName}-${iconName}.png`, iconName, spec),
      ),
    ),
  ]);
}
