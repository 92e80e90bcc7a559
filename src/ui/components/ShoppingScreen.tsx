import type { ComponentProps } from 'react';

import { useCart } from '@/hooks/useCart';
import { CartBar } from '@/ui/components/CartBar';
import { Screen } from '@/ui/components/Screen';

interface ShoppingScreenProps extends Omit<ComponentProps<typeof Screen>, 'footer'> {
  hidesCart?: boolean;
}

/** A screen with the cart bar. The cart is read here, so a change does not render the children. */
export function ShoppingScreen({ hidesCart, ...screenProps }: ShoppingScreenProps) {
  const [cart] = useCart();
  return <Screen footer={cart && !hidesCart && <CartBar />} {...screenProps} />;
}
