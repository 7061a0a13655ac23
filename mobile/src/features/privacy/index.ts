export { ExportDataRow } from './ExportDataRow';
