import type { Drink } from '@/core/genres';
import { formatVolume } from '@/i18n/format';

/** "Old Monk Gold Reserve 750 ml". A cart can hold two sizes of one drink. */
export function describeDrink({ name, volumeMl }: Drink): string {
  return `${name} ${formatVolume(volumeMl)}`;
}
