export { ManageListingScreen as default } from '@/features/listings/ui/screens/manage-listing-screen';
