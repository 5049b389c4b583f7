export { ListingsScreen as default } from '@/features/listings/ui/screens/listings-screen';
