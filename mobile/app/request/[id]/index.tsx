export { RequestScreen as default } from '@/features/harvest/ui/screens/request-screen';
