export interface TextFile {
  /** The file name with its extension, without a directory. */
  name: string;
  mimeType: string;
  text: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Reads the whole file into memory. May reject if the content is not text. */
  readText(): Promise<string>;
}

/** The share sheet and the file picker. Sharing also resolves when the user dismisses the sheet. */
export interface Files {
  shareText(text: string): Promise<void>;
  /** May resolve while the share sheet is still open. */
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that `shareFile` and `pickFile` leave in the cache directory. */
  deleteCachedFiles(): Promise<void>;
}
