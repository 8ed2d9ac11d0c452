// Whatever reads or writes files.
export { ExportScreen } from '../transfer/export-screen';
export { ImportScreen } from '../transfer/import-screen';
export { RestoreScreen } from '../transfer/restore-screen';
