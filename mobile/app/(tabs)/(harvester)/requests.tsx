export { RequestsScreen as default } from '@/features/harvest/ui/screens/requests-screen';
