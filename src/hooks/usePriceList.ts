import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/ApiError';
import type { PriceListField } from '@/api/schema';
import { useServices } from '@/providers/ServicesProvider';
import type { LocalFile } from '@/services/adapters';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** The column titles that the user chose, by the request's parameter name. */
export type ColumnChoices = Partial<Record<`${PriceListField}Column`, string>>;

function createUpload<Fields extends object>(file: LocalFile, fields: Fields) {
  return {
    body: { ...fields, file: file.name },
    bodySerializer() {
      const formData = new FormData();
      for (const [name, value] of Object.entries(fields)) formData.append(name, String(value));
      formData.append('file', file.blob, file.name);
      return formData;
    },
  };
}

/** Resolves to null if the user cancels. A file over the limit is refused without an upload. */
export function usePriceListPicker() {
  const { adapters } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await adapters.files.pickSpreadsheet();
      if (file && file.sizeBytes > MAX_FILE_BYTES) throw new ApiError('import_file_too_large');
      return file;
    },
  });
}

export function usePriceListPreview(storeId: string, file: LocalFile, choices: ColumnChoices) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['price-list-preview', storeId, file.uri, choices],
    queryFn: () =>
      api('post', '/stores/{storeId}/price-list/preview', {
        params: { path: { storeId } },
        ...createUpload(file, choices),
      }),
    // What the user reviewed must not change unannounced, and a file can be edited between picks.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function usePriceListImport(storeId: string, file: LocalFile, choices: ColumnChoices) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (catalogueVersion: number) =>
      api('post', '/stores/{storeId}/price-list', {
        params: { path: { storeId } },
        ...createUpload(file, { ...choices, catalogueVersion }),
      }),
    // Awaited, so that the Stock tab never shows the old list after the import.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['stock', storeId] }),
  });
}

export function usePriceListExport(storeId: string) {
  const { api, adapters } = useServices();
  return useMutation({
    async mutationFn() {
      // Bytes, because decoding the text would drop the byte-order mark that Excel needs.
      const content = await api('get', '/stores/{storeId}/price-list', {
        params: { path: { storeId } },
        parseAs: 'arrayBuffer',
      });
      await adapters.files.shareFile({
        name: 'price-list.csv',
        mimeType: 'text/csv',
        content: new Uint8Array(content),
      });
    },
  });
}
