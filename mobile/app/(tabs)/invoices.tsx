export { InvoicesScreen as default } from '@/features/invoices/ui/screens/invoices-screen';
