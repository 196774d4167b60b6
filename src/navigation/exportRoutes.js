import { ExportScreen } from '../screens/Export/ExportScreen';

export const EXPORT_ROUTES = [{ name: 'Export', component: ExportScreen }];
