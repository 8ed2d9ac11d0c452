export { SummaryScreen as default } from '@/screens/summary/summary-screen';
