import type { Socket } from 'socket.io-client';

const REFUSAL_RETRY_DELAY_MS = 30_000;

export interface ConnectionOptions {
  /** Whether the app was running without a connection before this one. */
  hasMissedEvents: boolean;
  /** A connection succeeded after events may have been missed. */
  onReconnect(): void;
  /** The server dropped or refused the socket, so the session or the membership has changed. */
  onAccessChange(): void;
}

/**
 * Connects `socket` and returns the function that disconnects it. Socket.IO reconnects by itself,
 * with backoff, except after the server has dropped or refused the socket.
 */
export function openConnection(socket: Socket, options: ConnectionOptions): () => void {
  let { hasMissedEvents } = options;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function handleConnect(): void {
    if (hasMissedEvents) options.onReconnect();
    hasMissedEvents = false;
  }

  function handleDisconnect(reason: Socket.DisconnectReason): void {
    hasMissedEvents = true;
    if (reason !== 'io server disconnect') return;
    options.onAccessChange();
    socket.connect();
  }

  function handleConnectError(): void {
    hasMissedEvents = true;
    if (socket.active) return;
    options.onAccessChange();
    retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  }

  socket.on('connect', handleConnect);
  socket.on('disconnect', handleDisconnect);
  socket.on('connect_error', handleConnectError);
  socket.connect();

  return () => {
    clearTimeout(retryTimer);
    socket.off('connect', handleConnect);
    socket.off('disconnect', handleDisconnect);
    socket.off('connect_error', handleConnectError);
    socket.disconnect();
  };
}
