export { HomeRedirect as default } from '@/features/shell/ui/screens/home-redirect';
