export { CatchScreen as default } from '@/features/harvest/ui/screens/catch-screen';
