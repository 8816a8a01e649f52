import { readRuntimeFile } from '@/webview/shared/files';

/** One entry of `fonts/index.json` in the runtime archive. */
export interface BundledFont {
  fileName: string;
  family: string;
  subset: string;
  weight: string;
  style: string;
  unicodeRange: string;
}

async function loadFontUrls() {
  const fonts: BundledFont[] = JSON.parse(await readRuntimeFile('fonts/index.json', 'text'));
  return Promise.all(
    fonts.map(async (font) => ({
      ...font,
      url: URL.createObjectURL(await readRuntimeFile(`fonts/${font.fileName}`, 'blob')),
    })),
  );
}

let fontUrls: ReturnType<typeof loadFontUrls> | undefined;

/** Registers the reading fonts in a frame. Latin faces load now, so that the first layout is also the last. */
export async function installBundledFonts(frameWindow: typeof window): Promise<void> {
  fontUrls ??= loadFontUrls();
  const loads = (await fontUrls).map(({ family, url, subset, weight, style, unicodeRange }) => {
    const fontFace = new frameWindow.FontFace(family, `url(${url})`, { weight, style, unicodeRange });
    frameWindow.document.fonts.add(fontFace);
    return subset === 'latin' ? fontFace.load() : null;
  });
  await Promise.allSettled(loads);
}
