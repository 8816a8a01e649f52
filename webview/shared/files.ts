import { CodedError } from '@/utils/codedError';
import { encodePath } from '@/utils/paths';

interface ResponseTypes {
  arraybuffer: ArrayBuffer;
  blob: Blob;
  text: string;
}

/** Uses XMLHttpRequest because `fetch` does not support `file://`, where a success has status 0. */
function requestFile<Type extends keyof ResponseTypes>(
  url: string,
  responseType: Type,
): Promise<ResponseTypes[Type]> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const rejectRequest = () => reject(new CodedError('fileNotFound', `Cannot read ${url}`));
    request.open('GET', url);
    request.responseType = responseType;
    request.onload = () =>
      request.status === 0 || request.status === 200 ? resolve(request.response) : rejectRequest();
    request.onerror = rejectRequest;
    request.send();
  });
}

/** Reads `path` relative to the runtime directory, which holds the page. */
export function readRuntimeFile<Type extends keyof ResponseTypes>(path: string, responseType: Type) {
  return requestFile(encodePath(path), responseType);
}

/** Reads `path` relative to the storage root, which is two levels above the runtime directory. */
export function readStoredFile<Type extends keyof ResponseTypes>(path: string, responseType: Type) {
  return requestFile(`../../${encodePath(path)}`, responseType);
}
