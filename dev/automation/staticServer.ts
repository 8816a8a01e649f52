import sirv from 'sirv';

import type { RelayOptions } from '@/dev/helper/downloadRelay';
import { HELPER_URL_PATH } from '@/dev/helper/protocol';
import { startHelper } from '@/dev/helper/startHelper';
import { startLoopbackServer } from '@/dev/node/loopbackServer';

export { startLoopbackServer };

/** The output of `npm run build:web`. */
export const WEB_BUILD_DIRECTORY = 'dev/dist';

/** Serves `directory` and starts a helper for it. Without `relay`, the helper refuses every download. */
export async function startStaticServer(directory = WEB_BUILD_DIRECTORY, relay?: RelayOptions) {
  const serveFile = sirv(directory);
  let helperUrl = '';
  const server = await startLoopbackServer((request, response) => {
    if (request.url === HELPER_URL_PATH) response.end(JSON.stringify(helperUrl));
    else serveFile(request, response);
  });
  const helper = await startHelper([server.url], relay);
  helperUrl = helper.url;
  return {
    url: server.url,
    stopServer() {
      server.stopServer();
      helper.stopServer();
    },
  };
}
