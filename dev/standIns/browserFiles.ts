import type { Files, PickedFile, TextFile } from '@/services/files';

const objectUrls: string[] = [];

async function downloadFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  objectUrls.push(link.href);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

/** A download stands in for the share sheet, and a file input for the picker. */
export const browserFiles: Files = {
  shareText: (text) => downloadFile({ name: 'macrocycle.txt', mimeType: 'text/plain', text }),
  shareFile: downloadFile,
  pickFile,
  deleteCachedFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};
