export { OrderScreen as default } from '@/features/orders/ui/screens/order-screen';
