export { InboxScreen as default } from '@/features/notices/ui/screens/inbox-screen';
