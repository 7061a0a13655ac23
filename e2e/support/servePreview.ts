/** Serves the exported preview. A path that is not a file gets index.html, so deep links load. */
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import { PREVIEW_PORT, PREVIEW_URL } from './environment';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../dev/preview/dist');
const CONTENT_TYPES: Record<string, string> = { '.html': 'text/html', '.js': 'text/javascript' };

createServer((request, response) => {
  const { pathname } = new URL(request.url ?? '/', PREVIEW_URL);
  const requestedPath = path.join(EXPORT_DIRECTORY, pathname);
  const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
  const filePath = isFile ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
  const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
  response.writeHead(200, { 'Content-Type': contentType });
  createReadStream(filePath).pipe(response);
}).listen(PREVIEW_PORT, '127.0.0.1');
