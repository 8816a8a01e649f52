import { createHash } from 'node:crypto';

import { startLoopbackServer } from '@/dev/automation/staticServer';

/** Responds with `content`, or with the part of it that the Range header of `request` selects. */
export function sendRange(request, response, content) {
  const [, start, requestedEnd] = /bytes=(\d+)-(\d+)/.exec(request.headers.range).map(Number);
  if (start >= content.length) return response.writeHead(416).end();
  const end = Math.min(requestedEnd, content.length - 1);
  response.writeHead(206, {
    'Content-Range': `bytes ${start}-${end}/${content.length}`,
    ETag: `"${createHash('md5').update(content).digest('hex')}"`,
  });
  response.end(content.subarray(start, end + 1));
}

/** Starts a loopback server that pages of any origin can read. It records the Range header of each request. */
export async function startFileMirror(handleRequest) {
  const requestedRanges = [];
  const server = await startLoopbackServer((request, response) => {
    requestedRanges.push(request.headers.range);
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Expose-Headers', '*');
    handleRequest(request, response);
  });
  return { ...server, requestedRanges };
}
