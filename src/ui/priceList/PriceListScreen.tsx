import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';

import { usePriceListExport, usePriceListPicker } from '@/hooks/usePriceList';
import { priceListText as text } from '@/i18n/priceList';
import { useConsoleStoreId } from '@/providers/ConsoleStoreContext';
import type { LocalFile } from '@/services/adapters';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { GroupLabel } from '@/ui/components/Headings';
import { Row } from '@/ui/components/Layout';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { ErrorNotice } from '@/ui/components/Notice';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { Typography } from '@/ui/components/Typography';
import { ImportReview } from '@/ui/priceList/ImportReview';

function ExampleTable() {
  return (
    <RowCard>
      {text.exampleRows.map((cells, rowIndex) => (
        <Row key={rowIndex} gap="sm" padding="md">
          {cells.map((cell, columnIndex) => (
            <Typography
              key={cell}
              variant={rowIndex === 0 ? 'detailStrong' : 'detail'}
              color={rowIndex === 0 ? 'textPrimary' : 'textSecondary'}
              align={columnIndex === 0 ? undefined : 'right'}
              style={{ flex: columnIndex === 0 ? 2.4 : 1 }}
            >
              {cell}
            </Typography>
          ))}
        </Row>
      ))}
    </RowCard>
  );
}

export function PriceListScreen() {
  const storeId = useConsoleStoreId();
  const picker = usePriceListPicker();
  const listExport = usePriceListExport(storeId);
  const [file, setFile] = useState<LocalFile | null>(null);

  function pickFile(): void {
    setFile(null);
    picker.mutate(undefined, { onSuccess: setFile });
  }

  if (file) return <ImportReview storeId={storeId} file={file} onChangeFile={pickFile} />;

  return (
    <Screen
      title={text.title}
      footer={
        <>
          <ErrorNotice error={picker.error ?? listExport.error} />
          <Button label={text.chooseFile} isBusy={picker.isPending} onPress={pickFile} />
        </>
      }
    >
      <ScrollContent>
        <MessageView
          icon={FileSpreadsheet}
          tone="success"
          title={text.importTitle}
          message={text.importMessage}
        >
          <GroupLabel>{text.exampleLabel}</GroupLabel>
          <ExampleTable />
          <RowCard>
            <ListRow
              title={text.exportTitle}
              subtitle={text.exportSummary}
              action={
                <Button
                  label={text.export}
                  icon={FileDown}
                  variant="secondary"
                  isCompact
                  isBusy={listExport.isPending}
                  onPress={listExport.mutate}
                />
              }
            />
          </RowCard>
        </MessageView>
      </ScrollContent>
    </Screen>
  );
}
