export { HarvestersScreen as default } from '@/features/harvesters/ui/screens/harvesters-screen';
