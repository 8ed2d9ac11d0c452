export { ProgramScreen as default } from '@/screens/program/program-screen';
