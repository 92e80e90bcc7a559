import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import { hasErrorCode, isRefusal } from '@/api/ApiError';
import type { PriceListChanges, PriceListField } from '@/api/schema';
import { usePriceListImport, usePriceListPreview, type ColumnChoices } from '@/hooks/usePriceList';
import { getErrorText } from '@/i18n/errors';
import { priceListText as text } from '@/i18n/priceList';
import { usePrompts } from '@/providers/PromptsContext';
import type { LocalFile } from '@/services/adapters';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { IconCircle } from '@/ui/components/Icon';
import { ListRow } from '@/ui/components/ListRow';
import { MessageView } from '@/ui/components/MessageView';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { QueryFallback } from '@/ui/components/QueryView';
import { Screen, ScrollContent } from '@/ui/components/Screen';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { Typography } from '@/ui/components/Typography';
import { ChangeList } from '@/ui/priceList/ChangeList';
import { ColumnMappingRow, ColumnQuestion } from '@/ui/priceList/ColumnChoice';

interface ImportReviewProps {
  storeId: string;
  file: LocalFile;
  onChangeFile: () => void;
}

/** From the chosen file to the applied list: column questions, the preview, then the import. */
export function ImportReview({ storeId, file, onChangeFile }: ImportReviewProps) {
  const { confirmAction, showToast } = usePrompts();
  const [choices, setChoices] = useState<ColumnChoices>({});
  const previewQuery = usePriceListPreview(storeId, file, choices);
  const listImport = usePriceListImport(storeId, file, choices);
  const preview = previewQuery.data;

  function chooseColumn(field: PriceListField, title: string): void {
    listImport.reset();
    setChoices({ ...choices, [`${field}Column`]: title });
  }

  async function applyChanges(
    { largeChangeCount }: PriceListChanges,
    version: number,
  ): Promise<void> {
    const confirmation = {
      ...text.confirmLargeChanges,
      message: text.largeChanges(largeChangeCount),
    };
    if (largeChangeCount > 0 && !(await confirmAction(confirmation))) return;
    listImport.mutate(version, {
      onSuccess(counts) {
        showToast(text.applied(counts));
        navigateBack();
      },
      onError: (error) => hasErrorCode(error, 'stock_version_stale') && previewQuery.refetch(),
    });
  }

  function renderFooter(changes: PriceListChanges, version: number) {
    const changeCount = changes.newCount + changes.changedCount;
    return (
      <>
        {hasErrorCode(listImport.error, 'stock_version_stale') ? (
          <Notice title={text.stockChanged} />
        ) : (
          <ErrorNotice error={listImport.error} />
        )}
        {changes.rejectedCount > 0 && changeCount > 0 && (
          <Typography variant="detail" color="textSecondary" align="center">
            {text.skipsRejected(changes.rejectedCount)}
          </Typography>
        )}
        <Button
          label={changeCount === 0 ? text.applyNothing : text.apply(changeCount)}
          disabledReason={changeCount === 0 ? text.nothingToApply : undefined}
          isBusy={listImport.isPending || previewQuery.isFetching}
          onPress={() => applyChanges(changes, version)}
        />
      </>
    );
  }

  function renderIncompletePreview() {
    if (preview) return <ColumnQuestion preview={preview} onChoose={chooseColumn} />;
    if (!isRefusal(previewQuery.error)) {
      return <QueryFallback query={previewQuery} placeholderLeadingSize={44} />;
    }
    return (
      <MessageView
        icon={FileX}
        tone="error"
        title={text.fileRefused}
        message={getErrorText(previewQuery.error)}
      >
        <Button label={text.chooseAnotherFile} onPress={onChangeFile} />
      </MessageView>
    );
  }

  const fileCard = (
    <RowCard>
      <ListRow
        title={file.name}
        leading={<IconCircle icon={FileSpreadsheet} color="success" background="successSurface" />}
        action={<Button label={text.changeFile} variant="text" isCompact onPress={onChangeFile} />}
      />
      {preview?.changes && <ColumnMappingRow preview={preview} onChoose={chooseColumn} />}
    </RowCard>
  );

  if (!preview?.changes) {
    return (
      <Screen title={text.previewTitle}>
        <ScrollContent>
          {fileCard}
          {renderIncompletePreview()}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title={text.previewTitle}
      footer={renderFooter(preview.changes, preview.catalogueVersion)}
    >
      <ChangeList query={previewQuery} changes={preview.changes} header={fileCard} />
    </Screen>
  );
}
