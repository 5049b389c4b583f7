export { AggregationScreen as default } from '@/features/aggregation/ui/screens/aggregation-screen';
