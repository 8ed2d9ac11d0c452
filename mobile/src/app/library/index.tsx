import { secondary } from '@/screens/on-demand/parts';

export default secondary.component('LibraryScreen');
