export { LibraryScreen as default } from '@/screens/library/library-screen';
