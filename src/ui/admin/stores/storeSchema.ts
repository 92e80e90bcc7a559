import { z } from 'zod';

import type { AdminStoreView, NewStore } from '@/api/schema';
import { formatCoordinates, parseCoordinates } from '@/core/coordinates';
import { replaceDailyPeriods, WEEKDAYS } from '@/core/schedule';
import { adminStoreText as text } from '@/i18n/admin/stores';
import { DEFAULT_PERIOD } from '@/ui/forms/DailyHoursSheet';
import { createRequiredTextSchema } from '@/ui/forms/fieldSchemas';
import { weeklyHoursSchema } from '@/ui/forms/WeeklyHoursField';

export const storeSchema = z
  .object({
    areaId: z.string().min(1, text.areaRequired),
    name: createRequiredTextSchema(120),
    address: createRequiredTextSchema(300),
    licenceNumber: createRequiredTextSchema(60),
    coordinates: z
      .string()
      .transform(parseCoordinates)
      .pipe(z.object({ lat: z.number(), lng: z.number() }, text.coordinatesInvalid)),
    hours: weeklyHoursSchema,
    affiliated: z.boolean(),
  })
  .transform(({ coordinates, ...fields }): NewStore => ({ ...fields, ...coordinates }));

export function createStoreFormValues(store?: AdminStoreView): z.input<typeof storeSchema> {
  return {
    areaId: store?.areaId ?? '',
    name: store?.name ?? '',
    address: store?.address ?? '',
    licenceNumber: store?.licenceNumber ?? '',
    coordinates: store ? formatCoordinates(store) : '',
    hours: store?.hours ?? replaceDailyPeriods([], WEEKDAYS, [DEFAULT_PERIOD]),
    affiliated: store?.affiliated ?? false,
  };
}
