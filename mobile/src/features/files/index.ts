export { useDownloadFile, useShareDownload } from './downloads';
