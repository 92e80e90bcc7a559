export { ProductFormScreen as default } from '@/ui/admin/products/ProductFormScreen';
