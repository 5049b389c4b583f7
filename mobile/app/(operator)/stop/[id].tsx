export { StopScreen as default } from '@/features/deliveries/ui/screens/stop-screen';
