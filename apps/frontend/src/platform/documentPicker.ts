export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  readBase64(): Promise<string>;
  /** Deletes any copy that picking made. The user's own file is never touched. */
  release(): void;
}

export interface DocumentPicker {
  /** Resolves with null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
}
