export { CardScreen as default } from '@/features/traceability/ui/screens/card-screen';
