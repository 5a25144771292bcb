export { DataExportScreen as default } from '@/features/export/DataExportScreen';
