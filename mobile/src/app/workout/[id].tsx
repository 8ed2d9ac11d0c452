export { WorkoutEditorScreen as default } from '@/screens/workout-editor/workout-editor-screen';
