import { zodResolver } from '@hookform/resolvers/zod';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import type { OrderLine, QueuedOrder } from '@/api/schema';
import { formatRupees } from '@/core/money';
import type { useStoreCancellation } from '@/hooks/useOrderQueue';
import { commonText } from '@/i18n/common';
import { handoverText } from '@/i18n/handover';
import { usePrompts } from '@/providers/PromptsContext';
import { Button } from '@/ui/components/Button';
import { RowCard } from '@/ui/components/Card';
import { GroupLabel } from '@/ui/components/Headings';
import { Icon } from '@/ui/components/Icon';
import { Column } from '@/ui/components/Layout';
import { ErrorNotice } from '@/ui/components/Notice';
import { PressableSurface } from '@/ui/components/PressableSurface';
import { ProductRow } from '@/ui/components/ProductRow';
import { Typography } from '@/ui/components/Typography';
import { ChipGroup } from '@/ui/forms/ChipGroup';
import { FieldError } from '@/ui/forms/FieldError';
import { createOptionalTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';

const text = handoverText.cancellation;
const REASONS = ['outOfStock', 'noId', 'closing', 'other'] as const;
const REASON_OPTIONS = REASONS.map((value) => ({ value, label: text.reasons[value] }));

const schema = z
  .object({
    reason: z.enum(REASONS, text.reasonRequired),
    otherReason: createOptionalTextSchema(200),
    productIds: z.array(z.string()),
  })
  .refine(({ reason, otherReason }) => reason !== 'other' || otherReason !== '', {
    path: ['otherReason'],
    error: commonText.fields.required,
  })
  .refine(({ reason, productIds }) => reason !== 'outOfStock' || productIds.length > 0, {
    path: ['productIds'],
    error: text.outOfStockRequired,
  });

interface ProductChecklistProps {
  items: OrderLine[];
  value: string[];
  onChange: (productIds: string[]) => void;
}

function ProductChecklist({ items, value, onChange }: ProductChecklistProps) {
  return (
    <RowCard>
      {items.map(({ productId, ...product }) => {
        const isChecked = value.includes(productId);
        const otherIds = value.filter((id) => id !== productId);
        return (
          <PressableSurface
            key={productId}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onChange(isChecked ? otherIds : [...otherIds, productId])}
          >
            <ProductRow
              product={product}
              isCompact
              accessory={
                <Icon
                  icon={isChecked ? SquareCheck : Square}
                  size={26}
                  color={isChecked ? 'primary' : 'borderStrong'}
                />
              }
            />
          </PressableSurface>
        );
      })}
    </RowCard>
  );
}

interface CancellationFormProps {
  order: Pick<QueuedOrder, 'items' | 'totalPaise'>;
  /** The sheet owns the request, so that it stays open until the refund is answered. */
  cancellation: ReturnType<typeof useStoreCancellation>;
  onCancelled: () => void;
  onKeep: () => void;
}

export function CancellationForm({
  order,
  cancellation,
  onCancelled,
  onKeep,
}: CancellationFormProps) {
  const { showToast } = usePrompts();
  const amount = formatRupees(order.totalPaise);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      otherReason: '',
      productIds: order.items.length === 1 ? order.items.map((line) => line.productId) : [],
    },
  });
  const reasonField = useController({ control, name: 'reason' }).field;
  const productIdsField = useController({ control, name: 'productIds' }).field;

  const submitCancellation = handleSubmit(({ reason, otherReason, productIds }) =>
    cancellation.mutate(
      {
        reason: reason === 'other' ? otherReason : text.reasons[reason],
        outOfStockProductIds: reason === 'outOfStock' ? productIds : [],
      },
      {
        onSuccess() {
          showToast(text.done(amount));
          onCancelled();
        },
      },
    ),
  );

  return (
    <>
      <Typography color="textSecondary">{text.explanation(amount)}</Typography>
      <ChipGroup
        label={text.reasonLabel}
        options={REASON_OPTIONS}
        value={reasonField.value}
        onChange={reasonField.onChange}
        error={formState.errors.reason?.message}
      />
      {reasonField.value === 'outOfStock' && (
        <Column gap="sm">
          <GroupLabel>{text.outOfStockLabel}</GroupLabel>
          <ProductChecklist
            items={order.items}
            value={productIdsField.value}
            onChange={productIdsField.onChange}
          />
          <FieldError message={formState.errors.productIds?.message} />
        </Column>
      )}
      {reasonField.value === 'other' && (
        <FormField control={control} name="otherReason" label={text.otherReasonLabel} autoFocus />
      )}
      <ErrorNotice error={cancellation.error} />
      <Column gap="xs">
        <Button
          label={text.submit(amount)}
          variant="destructiveOutlined"
          isBusy={cancellation.isPending}
          onPress={submitCancellation}
        />
        <Button
          label={text.keep}
          variant="text"
          isDisabled={cancellation.isPending}
          onPress={onKeep}
        />
      </Column>
    </>
  );
}
