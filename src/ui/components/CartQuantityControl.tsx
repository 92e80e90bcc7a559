import type { CartProduct, CartStore } from '@/core/cart';
import { useCartQuantity, useSetCartQuantity } from '@/hooks/useCart';
import { QuantityControl } from '@/ui/components/QuantityControl';

interface CartQuantityControlProps {
  store: CartStore;
  product: CartProduct;
  /** Tells this control from the others of its list for screen readers. */
  name: string;
}

/** The only part of a row that renders again when its quantity changes. */
export function CartQuantityControl({ store, product, name }: CartQuantityControlProps) {
  const quantity = useCartQuantity(store.id, product.productId);
  const setQuantity = useSetCartQuantity();
  return (
    <QuantityControl
      name={name}
      quantity={quantity}
      onChange={(newQuantity) => setQuantity(store, product, newQuantity)}
    />
  );
}
