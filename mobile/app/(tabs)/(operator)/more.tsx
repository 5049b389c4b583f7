export { MoreScreen as default } from '@/features/desk/ui/screens/more-screen';
