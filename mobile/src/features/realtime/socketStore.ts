import type { Socket } from 'socket.io-client';
import { create } from 'zustand';

/** The socket of the active organization. `RealtimeService` sets it and owns its connection. */
export const useSocketStore = create<{ socket: Socket | null }>(() => ({ socket: null }));
