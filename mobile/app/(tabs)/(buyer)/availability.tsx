export { AvailabilityScreen as default } from '@/features/availability/ui/screens/availability-screen';
