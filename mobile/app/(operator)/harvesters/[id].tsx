export { HarvesterScreen as default } from '@/features/harvesters/ui/screens/harvester-screen';
