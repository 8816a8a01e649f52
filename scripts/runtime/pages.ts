import { bundleScript, type RuntimeFiles } from './bundleScript';

export async function buildPageFiles(): Promise<RuntimeFiles> {
  const [converter, reader] = await Promise.all([
    bundleScript('webview/converter/main.ts'),
    bundleScript('webview/reader/main.ts'),
  ]);
  return { 'converter.js': converter, 'reader.js': reader };
}
