export { ReportRow } from './ReportRow';
