export { CatchRecordScreen as default } from '@/features/harvest/ui/screens/catch-record-screen';
