export { SessionDetailScreen as default } from '@/screens/progress/session-detail-screen';
