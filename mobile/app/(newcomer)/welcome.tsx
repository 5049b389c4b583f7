export { WelcomeScreen as default } from '@/features/session/ui/screens/welcome-screen';
