/** A file from the picker or another app. Its size is known before it is read. */
export interface IncomingFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
  /** Drops the copy that the system made for the app, if it made one. */
  release(): void;
}

export interface DeviceFiles {
  open(uri: string): Promise<IncomingFile>;
  /** Hands a file to the share sheet or, in a browser, to the downloads. */
  shareGpx(fileName: string, pieces: string[]): Promise<void>;
}

export const GPX_MIME_TYPE = 'application/gpx+xml';
