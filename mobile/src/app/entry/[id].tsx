export { EntryScreen as default } from '@/screens/workout-editor/entry-screen';
