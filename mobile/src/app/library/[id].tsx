export { StartProgramScreen as default } from '@/screens/library/start-program-screen';
