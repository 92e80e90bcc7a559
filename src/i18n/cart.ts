import { formatCount } from '@/i18n/format';

export const cartText = {
  itemCount: (count: number) => formatCount(count, 'item'),
  viewCart: 'View cart',
};
