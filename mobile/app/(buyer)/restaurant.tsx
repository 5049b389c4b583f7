export { OwnRestaurantScreen as default } from '@/features/restaurant/ui/screens/own-restaurant-screen';
