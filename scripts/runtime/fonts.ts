import { readFile } from 'node:fs/promises';

import type { BundledFont } from '@/webview/reader/epub/bundledFonts';

import type { RuntimeFiles } from './bundleScript';

const FONT_FAMILIES = ['Merriweather', 'Inter'];
const STYLESHEET_NAMES = ['400', '400-italic', '700', '700-italic'];
const FONT_FACE_PATTERN =
  /files\/([a-z]+-([a-z-]+)-(\d+)-(normal|italic)\.woff2)[^}]*unicode-range: ([^;]+)/g;

/** Collects the font files and Unicode ranges that the Fontsource stylesheets declare. */
export async function buildFontFiles(): Promise<RuntimeFiles> {
  const files: RuntimeFiles = {};
  const fonts: BundledFont[] = [];
  for (const family of FONT_FAMILIES) {
    const readPackageFile = (path: string) =>
      readFile(require.resolve(`@fontsource/${family.toLowerCase()}/${path}`));
    const css = (await Promise.all(STYLESHEET_NAMES.map((name) => readPackageFile(`${name}.css`)))).join('');
    for (const [, fileName = '', subset = '', weight = '', style = '', unicodeRange = ''] of css.matchAll(
      FONT_FACE_PATTERN,
    )) {
      fonts.push({ fileName, family, subset, weight, style, unicodeRange });
      files[`fonts/${fileName}`] = await readPackageFile(`files/${fileName}`);
    }
  }
  return { ...files, 'fonts/index.json': Buffer.from(JSON.stringify(fonts)) };
}
