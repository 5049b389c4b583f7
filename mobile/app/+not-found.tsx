export { MissingScreen as default } from '@/features/shell/ui/screens/missing-screen';
