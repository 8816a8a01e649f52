export interface Network {
  isOnline(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export interface FileRequest {
  url: string;
  /** The FileStore path that receives the response body, whatever the status. An existing file is replaced. */
  destinationPath: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `bodyBytes` is the length of the response body, or undefined when the server does not state it. */
  onProgress(receivedBytes: number, bodyBytes: number | undefined): void;
}

export interface FileResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string | undefined>;
}

/** HTTP transfers whose bytes do not pass through JavaScript. */
export interface Downloader {
  /** Sends a GET request and follows redirects. Rejects when the connection fails or `signal` aborts. */
  fetchFile(request: FileRequest): Promise<FileResponse>;
  /** Appends the content of `sourcePath` to the existing file `destinationPath`. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
}
