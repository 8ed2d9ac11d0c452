export { SavedProgramsScreen as default } from '@/screens/program/saved-programs-screen';
