export { PeopleScreen as default } from '@/features/people/ui/screens/people-screen';
