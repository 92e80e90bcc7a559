import type { FilesAdapter, LocalFile, PhotosAdapter } from '@/services/adapters';

function pickFiles(accept: string, maxCount: number): Promise<LocalFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: maxCount > 1,
  });
  return new Promise((resolve) => {
    input.oncancel = () => resolve([]);
    input.onchange = () =>
      resolve(
        [...(input.files ?? [])].map((file) => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          sizeBytes: file.size,
          blob: file,
        })),
      );
    input.click();
  });
}

export const browserPhotos: PhotosAdapter = {
  takePhoto: () => pickFiles('image/*', 1),
  pickPhotos: (maxCount) => pickFiles('image/*', maxCount),
};

export const browserFiles: FilesAdapter = {
  pickSpreadsheet: async () => (await pickFiles('.csv,.xlsx,.txt', 1))[0] ?? null,
  async shareFile({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
