import { bundleScript, type RuntimeFiles } from './bundleScript';

export async function buildPageFiles(): Promise<RuntimeFiles> {
  const [converter, conversionWorker, reader] = await Promise.all([
    bundleScript('webview/converter/main.ts'),
    bundleScript('webview/converter/conversionWorker.ts'),
    bundleScript('webview/reader/main.ts'),
  ]);
  return { 'converter.js': converter, 'conversion-worker.js': conversionWorker, 'reader.js': reader };
}
