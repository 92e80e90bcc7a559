import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilesAdapter } from '@/services/adapters';
import { createLocalFile } from '@/services/native/localFile';

/** Android's file providers disagree on the type of a CSV file. */
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const filesAdapter: FilesAdapter = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
    const asset = assets?.[0];
    return asset ? createLocalFile(asset.uri, asset.name) : null;
  },
  async shareFile({ name, mimeType, content }) {
    // `name` may contain a store's name, and is joined to a file URL.
    const file = new File(Paths.cache, name.replace(/[^\w.-]+/g, '-'));
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
