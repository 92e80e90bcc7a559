import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { hasErrorCode } from '@/api/ApiError';
import type { StockEdit, StockEntry } from '@/api/schema';
import { formatAmountInput, formatRupees } from '@/core/money';
import { useStockEdit, type StockEditResult, type StockProduct } from '@/hooks/useStock';
import { commonText } from '@/i18n/common';
import { stockText as text } from '@/i18n/stock';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { ErrorNotice, Notice } from '@/ui/components/Notice';
import { ProductRow } from '@/ui/components/ProductRow';
import { Sheet } from '@/ui/components/Sheet';
import { SwitchRow } from '@/ui/components/SwitchRow';
import { createAmountSchema } from '@/ui/forms/fieldSchemas';
import { AmountField } from '@/ui/forms/FormField';

const MAX_PRICE_PAISE = 1_000_000_000;

const schema = z.object({ price: createAmountSchema(MAX_PRICE_PAISE), inStock: z.boolean() });

interface StockEntrySheetProps {
  storeId: string;
  product: StockProduct;
  /** Absent for a product that the store does not list yet. */
  entry?: StockEntry;
  onClose: () => void;
}

export function StockEntrySheet({ storeId, product, entry, onClose }: StockEntrySheetProps) {
  const { confirmAction, showToast } = usePrompts();
  const edit = useStockEdit(storeId, product);
  const [newerEntry, setNewerEntry] = useState<StockEntry | null>(null);
  const currentEntry = newerEntry ?? entry;
  const { control, handleSubmit, resetField, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      price: entry ? formatAmountInput(entry.pricePaise) : '',
      inStock: entry?.inStock ?? true,
    },
  });
  const inStockField = useController({ control, name: 'inStock' }).field;
  const { dirtyFields } = formState;

  function handleResult(result: StockEditResult): void {
    if (result.isSaved) {
      showToast(entry ? text.saved : text.added(product.name));
      return onClose();
    }
    // The user's changes stay; a field that they left alone takes the colleague's value.
    const { pricePaise, inStock } = result.entry;
    if (!dirtyFields.price) resetField('price', { defaultValue: formatAmountInput(pricePaise) });
    if (!dirtyFields.inStock) resetField('inStock', { defaultValue: inStock });
    setNewerEntry(result.entry);
  }

  function saveEdit(body: StockEdit): void {
    edit.mutate(body, {
      onSuccess: handleResult,
      async onError(error) {
        if (!hasErrorCode(error, 'price_change_unconfirmed')) return;
        const previousPrice = formatRupees(error.problem?.amountPaise ?? 0);
        const request = text.confirmPriceChange(previousPrice, formatRupees(body.pricePaise));
        if (await confirmAction(request)) saveEdit({ ...body, confirmPriceChange: true });
      },
    });
  }

  const submitEdit = handleSubmit(({ price, inStock }) =>
    saveEdit({ pricePaise: price, inStock, expectedVersion: currentEntry?.version ?? null }),
  );
  const submitLabel = entry ? commonText.save : text.addToStock;

  return (
    <Sheet
      title={entry ? text.editTitle : text.addDrink}
      onClose={onClose}
      isBusy={edit.isPending}
      hasUnsavedInput={formState.isDirty}
    >
      <RowCard>
        <ProductRow
          product={product}
          detail={currentEntry && formatRupees(currentEntry.pricePaise)}
        />
        <SwitchRow
          title={text.inStock}
          value={inStockField.value}
          onChange={inStockField.onChange}
        />
      </RowCard>
      <AmountField control={control} name="price" label={text.price} selectTextOnFocus />
      {newerEntry && (
        <Notice
          title={text.staleTitle}
          message={text.staleMessage(formatRupees(newerEntry.pricePaise), newerEntry.inStock)}
        />
      )}
      <ErrorNotice
        error={hasErrorCode(edit.error, 'price_change_unconfirmed') ? null : edit.error}
      />
      <Button
        label={newerEntry ? text.saveAnyway : submitLabel}
        isBusy={edit.isPending}
        onPress={submitEdit}
      />
    </Sheet>
  );
}
