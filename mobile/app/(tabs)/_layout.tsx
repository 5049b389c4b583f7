export { RoleTabs as default } from '@/features/shell/ui/components/role-tabs';
