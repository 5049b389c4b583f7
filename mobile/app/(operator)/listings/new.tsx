export { NewListingScreen as default } from '@/features/listings/ui/screens/form-screens';
