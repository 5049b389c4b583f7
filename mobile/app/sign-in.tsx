export { SignInScreen as default } from '@/features/session/ui/screens/sign-in-screen';
