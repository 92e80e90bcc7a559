import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { filesAdapter } from '@/services/native/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareCsvFile(text: string, name = 'statement.csv') {
  const content = new TextEncoder().encode(text);
  return filesAdapter.shareFile({ name, mimeType: 'text/csv', content });
}

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it('returns the picked file under the name that the user knows', async () => {
  const copy = new File(Paths.cache, '5f1c.csv');
  copy.create();
  copy.write('name,price');
  const assets = [{ uri: copy.uri, name: 'Price list.csv' }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const file = await filesAdapter.pickSpreadsheet();

  expect(file).toMatchObject({ name: 'Price list.csv', sizeBytes: 10 });
  expect(await file?.blob.text()).toBe('name,price');
});

it('returns null when the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filesAdapter.pickSpreadsheet()).toBeNull();
});

it('replaces an earlier shared file of the same name', async () => {
  await shareCsvFile('the first statement');

  await shareCsvFile('second');

  expect(await getSharedFile().text()).toBe('second');
});

it('keeps path separators out of the file name', async () => {
  await shareCsvFile('rows', 'M/s Rao #2.csv');

  expect(getSharedFile().name).toBe('M-s-Rao-2.csv');
});

it('rejects when the share sheet fails', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is pending'));

  await expect(shareCsvFile('rows')).rejects.toThrow('Another share request');
});
