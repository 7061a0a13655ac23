import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

/** Replaces socket.io-client's socket. The test plays the server through `receive`. */
class FakeSocket {
  connected = false;
  active = false;
  readonly sentEvents: unknown[][] = [];
  private readonly emitter = new EventEmitter();

  constructor(readonly auth: unknown) {}

  on = (event: string, listener: () => void) => this.emitter.on(event, listener);
  off = (event: string, listener: () => void) => this.emitter.off(event, listener);
  emit = (...event: unknown[]) => this.sentEvents.push(event);

  connect() {
    this.active = true;
  }

  disconnect() {
    this.active = false;
    this.connected = false;
  }

  async receive(event: string, payload?: unknown) {
    if (event === 'connect' || event === 'disconnect') this.connected = event === 'connect';
    if (payload === 'io server disconnect') this.active = false;
    await act(async () => void this.emitter.emit(event, payload));
  }
}

let latestSocket: FakeSocket | undefined;

export function io(_url: string, { auth }: { auth: unknown }) {
  latestSocket = new FakeSocket(auth);
  return latestSocket;
}

export function getSocket() {
  if (!latestSocket) throw new Error('The app has created no socket');
  return latestSocket;
}
