export { DocumentsRow } from './DocumentsRow';
export { DocumentUploadList } from './DocumentUploadList';
