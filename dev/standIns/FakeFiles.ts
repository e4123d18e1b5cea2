import type { Files, PickedFile, TextFile } from '@/services/files';

export class FakeFiles implements Files {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: TextFile[] = [];
  cachedFileNames: string[] = [];
  /** The user's choice in the picker; null cancels it. */
  fileToPick: PickedFile | null = null;

  /** Sets `fileToPick`. Pass `sizeBytes` to simulate a large file without allocating its text. */
  setFileToPick(file: { name: string; text: string; sizeBytes?: number }): void {
    const { name, text, sizeBytes = new TextEncoder().encode(text).length } = file;
    this.fileToPick = { name, sizeBytes, readText: async () => text };
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async shareFile(file: TextFile): Promise<void> {
    this.sharedFiles.push(file);
    this.cachedFileNames.push(file.name);
  }

  async pickFile(): Promise<PickedFile | null> {
    if (this.fileToPick) this.cachedFileNames.push(this.fileToPick.name);
    return this.fileToPick;
  }

  async deleteCachedFiles(): Promise<void> {
    this.cachedFileNames = [];
  }
}
