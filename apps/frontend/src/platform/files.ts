export interface DownloadRequest {
  url: string;
  path: string;
  expectedBytes: number;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** One account's downloaded files. Paths are relative, because iOS moves the app container on update. */
export interface FileStore {
  /** Atomic: rejects and stores nothing unless the response body is exactly `expectedBytes` long. */
  download(request: DownloadRequest): Promise<void>;
  /** A URI for the audio player or the share sheet, or null if the file does not exist. */
  getUri(path: string): Promise<string | null>;
  remove(path: string): Promise<void>;
  removeAll(): Promise<void>;
}

export function assertDownloadSize({ path, expectedBytes }: DownloadRequest, actualBytes: number): void {
  if (actualBytes !== expectedBytes) {
    throw new Error(`Download of ${path} has ${actualBytes} bytes, expected ${expectedBytes}`);
  }
}
