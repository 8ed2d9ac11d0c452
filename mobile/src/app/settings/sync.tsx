export { SyncScreen as default } from '@/screens/settings/sync-screen';
