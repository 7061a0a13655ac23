import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

export const API_PORT = Number(process.env.E2E_PORT ?? 5090);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
// WebAuthn refuses an IP address as its origin.
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const databaseUrl = new URL(
  process.env.TEST_DATABASE_URL ?? 'mysql+pymysql://root@127.0.0.1:3306/keelway_test',
);
databaseUrl.pathname += '_e2e';
/** Each run drops and recreates this database. */
export const DATABASE_URL = databaseUrl.href;

/** Returns CHROMIUM_PATH or a Chromium on PATH. Undefined selects Playwright's own browser. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}
