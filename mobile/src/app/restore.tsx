export { RestoreScreen as default } from '@/screens/transfer/restore-screen';
