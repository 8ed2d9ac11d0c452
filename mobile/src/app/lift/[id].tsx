export { LiftScreen as default } from '@/screens/lift/lift-screen';
