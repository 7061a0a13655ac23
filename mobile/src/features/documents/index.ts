export { DocumentsRow } from './DocumentsRow';
export { DocumentUploadList } from './DocumentUploadList';
export { useDocumentSummary } from './queries';
