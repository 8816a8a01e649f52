// A service worker that serves the storage root by URL, as `file://` does on a phone.
import { FILES_URL_PREFIX } from '../fileUrls';
import { openFile } from './opfs';

interface ServiceWorkerEvent {
  request: Request;
  respondWith(response: Promise<Response>): void;
}

declare const self: {
  skipWaiting(): void;
  clients: { claim(): void };
  addEventListener(type: string, listener: (event: ServiceWorkerEvent) => void): void;
};

async function serveFile(path: string): Promise<Response> {
  const file = await openFile(path).catch(() => null);
  // An evicted file is an expected miss, and a 404 would be logged as a console error.
  if (!file) return new Response(null, { status: 204 });
  // Only the runtime pages may execute. Book files share this origin.
  const headers: HeadersInit = path.startsWith('runtime/') ? {} : { 'Content-Security-Policy': 'sandbox' };
  return new Response(file, { headers });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', () => self.clients.claim());
self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin === location.origin && pathname.startsWith(FILES_URL_PREFIX)) {
    event.respondWith(serveFile(decodeURIComponent(pathname.slice(FILES_URL_PREFIX.length))));
  }
});
