export { CatchesScreen as default } from '@/features/harvest/ui/screens/catches-screen';
