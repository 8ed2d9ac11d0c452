export { FitnessScreen as default } from '@/screens/fitness/fitness-screen';
