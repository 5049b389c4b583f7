export { GrantHarvesterScreen as default } from '@/features/people/ui/screens/grant-harvester-screen';
