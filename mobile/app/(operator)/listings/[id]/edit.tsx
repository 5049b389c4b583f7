export { EditListingScreen as default } from '@/features/listings/ui/screens/form-screens';
