export { OrdersScreen as default } from '@/features/orders/ui/screens/orders-screen';
