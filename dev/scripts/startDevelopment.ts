/** Starts the API, Expo for the phone and the browser preview. Ctrl-C stops all three. */
import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const EXPO_CLI = require.resolve('expo/bin/cli');
const HEALTH_POLL_INTERVAL_MS = 300;

const PORT = process.env.PORT ?? '5100';
const EXPO_PORT = process.env.EXPO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const localApiUrl = `http://localhost:${PORT}`;
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${getLanAddress()}:${PORT}`;
const stopFunctions = new Set<() => void>();

function getLanAddress(): string {
  const addresses = Object.entries(networkInterfaces())
    .filter(([name]) => !/^(docker|br-|veth|utun|tun|vmnet|vboxnet|vEthernet)/.test(name))
    .flatMap(([, interfaces]) => interfaces ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  return addresses[0]?.address ?? 'localhost';
}

function stopAll(exitCode: number): void {
  process.exitCode ??= exitCode;
  stopFunctions.forEach((stop) => stop());
  stopFunctions.clear();
}

/** Registers `child` so that its exit stops the other processes, and theirs stops it. */
function superviseProcess(child: ChildProcess): void {
  const stop = (): boolean => child.kill('SIGINT');
  stopFunctions.add(stop);
  child.on('exit', (exitCode) => {
    stopFunctions.delete(stop);
    stopAll(exitCode ?? 0);
  });
  child.on('error', (error) => {
    console.error(`Cannot start ${child.spawnfile}: ${error.message}`);
    stopAll(1);
  });
}

function startApi(): ChildProcess {
  return spawn('poetry', ['run', 'python', '-m', 'dev.server'], {
    cwd: path.join(ROOT_DIRECTORY, 'backend'),
    env: { HOST: '0.0.0.0', PUBLIC_URL: phoneApiUrl, ...process.env, PORT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startPreview(): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, 'start', '--port', PREVIEW_PORT], {
    cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: localApiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Expo prints its QR code and reads key commands only when it owns the terminal. */
function startExpo(): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, 'start', '--go', '--port', EXPO_PORT], {
    cwd: path.join(ROOT_DIRECTORY, 'mobile'),
    env: { ...process.env, EXPO_PUBLIC_API_URL: phoneApiUrl },
    stdio: 'inherit',
  });
}

function checkApiHealth(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${PORT}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function main(): Promise<void> {
  process.on('SIGINT', () => stopAll(0));
  process.on('SIGTERM', () => stopAll(0));

  superviseProcess(startApi());
  while (process.exitCode === undefined && !(await checkApiHealth())) {
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  if (process.exitCode !== undefined) return;

  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  API              ${localApiUrl} (from a phone: ${phoneApiUrl})
  Phone            scan the QR code below with Expo Go
`);
  superviseProcess(startPreview());
  superviseProcess(startExpo());
}

main().catch((error: unknown) => {
  console.error(error);
  stopAll(1);
});
