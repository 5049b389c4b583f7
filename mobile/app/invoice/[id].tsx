export { InvoiceScreen as default } from '@/features/invoices/ui/screens/invoice-screen';
