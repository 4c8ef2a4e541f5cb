export interface SharedFile {
  /** On a phone a `file:` address, whose own name is the one shared. In a browser, one that it can download. */
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Hands something to another app: through the share sheet on a phone, as a download in a browser. */
export interface Sharing {
  file(file: SharedFile): Promise<void>;
  textFile(text: string, fileName: string): Promise<void>;
  /** A text short enough to go straight into a message. Only a download needs the name. */
  message(text: string, fileName: string): Promise<void>;
  /** Erases the copy that `textFile` left on the device. */
  tidy(): void;
}
