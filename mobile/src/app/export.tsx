import { transfer } from '@/screens/on-demand/parts';

export default transfer.component('ExportScreen');
