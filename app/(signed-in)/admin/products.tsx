export { AdminProductsScreen as default } from '@/ui/admin/products/AdminProductsScreen';
