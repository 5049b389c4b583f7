export { SetupScreen as default } from '@/features/restaurant/ui/screens/setup-screen';
