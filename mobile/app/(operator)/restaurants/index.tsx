export { RestaurantsScreen as default } from '@/features/restaurant/ui/screens/restaurants-screen';
