export { CorrectCatchScreen as default } from '@/features/harvest/ui/screens/correct-catch-screen';
