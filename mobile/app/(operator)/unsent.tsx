export { UnsentScreen as default } from '@/features/unsent/ui/screens/unsent-screen';
