export { CustomExercisesScreen as default } from '@/screens/exercise-picker/custom-exercises-screen';
