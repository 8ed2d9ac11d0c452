export { PlatesScreen as default } from '@/screens/settings/plates-screen';
