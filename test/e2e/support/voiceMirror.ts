import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import sirv from 'sirv';

import { WEB_BUILD_DIRECTORY } from '@/dev/automation/staticServer';
import { getArchiveUrl, VOICE_CATALOG } from '@/features/listen/services/voiceCatalog';
import { getParentPath } from '@/utils/paths';

import { sendRange, startFileMirror } from '../../support/fileMirror';
import { createVoiceArchive } from '../../support/piperVoice';

/**
 * Serves the web build and one archive for every voice. In the served scripts, the release URL and Kathleen's
 * checksum are replaced by the mirror's. `PIPER_VOICE` selects a real voice instead of the tone model.
 */
export async function startAppWithVoiceMirror() {
  const voice = VOICE_CATALOG.find(({ name }) => name === 'Kathleen');
  const archive = await createVoiceArchive(process.env.PIPER_VOICE);
  const serveBuild = sirv(WEB_BUILD_DIRECTORY);
  return startFileMirror((request, response) => {
    if (request.url.startsWith('/voices/')) return sendRange(request, response, archive);
    if (!/^\/_expo\/.*\.js$/.test(request.url)) return serveBuild(request, response);
    const script = readFileSync(WEB_BUILD_DIRECTORY + request.url, 'utf8')
      .replaceAll(getParentPath(getArchiveUrl(voice)), '/voices')
      .replace(voice.sha256, createHash('sha256').update(archive).digest('hex'));
    response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(script);
  });
}
