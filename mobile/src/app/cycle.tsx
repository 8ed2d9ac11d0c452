export { CycleScreen as default } from '@/screens/program/cycle-screen';
