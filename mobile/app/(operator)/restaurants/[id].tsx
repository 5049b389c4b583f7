export { RestaurantScreen as default } from '@/features/restaurant/ui/screens/restaurant-screen';
