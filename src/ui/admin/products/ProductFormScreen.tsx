import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { ProductInput, ProductRecord } from '@/api/schema';
import { GENRES } from '@/core/genres';
import { useAdminProduct, useSaveProduct } from '@/hooks/admin/useAdminProducts';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { adminProductText as text } from '@/i18n/admin/products';
import { commonText } from '@/i18n/common';
import { usePrompts } from '@/providers/PromptsContext';
import { createIntegerSchema } from '@/ui/admin/shared/integerSchema';
import { ProductTile } from '@/ui/components/Bottle';
import { Column } from '@/ui/components/Layout';
import { Notice } from '@/ui/components/Notice';
import { navigateBack } from '@/ui/components/ScreenHeader';
import { ScreenLoader } from '@/ui/components/ScreenLoader';
import { ChipGroup } from '@/ui/forms/ChipGroup';
import { createRequiredTextSchema } from '@/ui/forms/fieldSchemas';
import { FormField } from '@/ui/forms/FormField';
import { FormScreen } from '@/ui/forms/FormScreen';

const GENRE_OPTIONS = GENRES.map((value) => ({ value, label: commonText.genres[value] }));

const productSchema = z.object({
  name: createRequiredTextSchema(120),
  genre: z.enum(GENRES).optional().pipe(z.enum(GENRES, text.genreRequired)),
  volumeMl: createIntegerSchema(50, 50_000, text.volumeInvalid),
});

/** Adds a product, or edits `product`. */
export function ProductFormScreen({ product }: { product?: ProductRecord }) {
  const { showToast } = usePrompts();
  const saveProduct = useSaveProduct(product?.id);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(productSchema),
    defaultValues: {
      name: product?.name ?? '',
      genre: product?.genre,
      volumeMl: String(product?.volumeMl ?? ''),
    },
  });
  const { name, genre } = useWatch({ control });
  const markSaved = useDiscardConfirmation(formState.isDirty);

  function submitProduct(values: ProductInput): void {
    saveProduct.mutate(values, {
      onSuccess() {
        markSaved();
        showToast(text.saved);
        navigateBack();
      },
    });
  }

  return (
    <FormScreen
      title={product ? text.edit : text.add}
      submitLabel={text.save}
      onSubmit={handleSubmit(submitProduct)}
      isBusy={saveProduct.isPending}
      hasInvalidChoice={Boolean(formState.errors.genre)}
      error={saveProduct.error}
    >
      <Column align="center">
        <ProductTile name={name || text.unnamed} genre={genre ?? 'other'} size={112} />
      </Column>
      <FormField
        control={control}
        name="name"
        label={text.name}
        hint={text.nameHint}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormField
        control={control}
        name="volumeMl"
        label={text.volume}
        inputMode="numeric"
        maxLength={5}
      />
      <Controller
        control={control}
        name="genre"
        render={({ field, fieldState }) => (
          <ChipGroup
            label={text.genre}
            options={GENRE_OPTIONS}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {product && <Notice tone="neutral" title={text.editEffect} />}
    </FormScreen>
  );
}

export function EditProductScreen({ productId }: { productId: string }) {
  return (
    <ScreenLoader title={text.edit} query={useAdminProduct(productId)}>
      {(product) => <ProductFormScreen product={product} />}
    </ScreenLoader>
  );
}
