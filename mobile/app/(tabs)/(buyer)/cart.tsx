export { CartScreen as default } from '@/features/cart/ui/screens/cart-screen';
