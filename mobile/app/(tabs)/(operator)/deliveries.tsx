export { DeliveriesScreen as default } from '@/features/deliveries/ui/screens/deliveries-screen';
