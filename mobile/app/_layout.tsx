export { AppRoot as default } from '@/features/shell/ui/components/app-root';
