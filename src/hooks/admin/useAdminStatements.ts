import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type { BankTransferRecord, StatementStatus } from '@/api/schema';
import { getIndiaDate, getIndiaTime } from '@/core/calendar';
import { useAdminMutation } from '@/hooks/admin/useAdminMutation';
import { CURSOR_PAGINATION } from '@/hooks/pagination';
import { useAdapters, useApi } from '@/providers/ServicesProvider';

export function useAdminStatements(status: StatementStatus) {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['admin', 'statements', status],
    queryFn: ({ pageParam: cursor }) =>
      api('get', '/admin/statements', { params: { query: { status, cursor } } }),
  });
}

export function useRecordStatementPayout(statementId: string) {
  const api = useApi();
  return useAdminMutation((body: BankTransferRecord) =>
    api('post', '/admin/statements/{statementId}/payout', {
      params: { path: { statementId } },
      body,
    }),
  );
}

export interface StatementExport {
  status: 'unpaid' | 'paid';
  /** How many days before today the export starts; null for no limit. */
  dayCount: number | null;
}

/** Downloads the CSV and opens the share sheet. */
export function useExportStatements() {
  const api = useApi();
  const { files } = useAdapters();
  return useMutation({
    async mutationFn({ status, dayCount }: StatementExport) {
      const now = Date.now();
      const fromDay =
        dayCount === null ? null : getIndiaTime(now).subtract(dayCount, 'day').format('YYYY-MM-DD');
      const content = await api('get', '/admin/statements/export', {
        params: { query: { status, fromDay } },
        // Decoding as text would drop the byte-order mark that Excel needs.
        parseAs: 'arrayBuffer',
      });
      await files.shareFile({
        name: `statements-${status}-${getIndiaDate(now)}.csv`,
        mimeType: 'text/csv',
        content: new Uint8Array(content),
      });
    },
  });
}
