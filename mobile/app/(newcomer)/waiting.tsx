export { WaitingScreen as default } from '@/features/session/ui/screens/waiting-screen';
