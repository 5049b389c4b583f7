export { ListingScreen as default } from '@/features/availability/ui/screens/listing-screen';
