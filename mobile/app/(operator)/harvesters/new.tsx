export { NewHarvesterScreen as default } from '@/features/harvesters/ui/screens/new-harvester-screen';
