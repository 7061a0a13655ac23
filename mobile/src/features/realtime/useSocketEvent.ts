import { useEffect, useEffectEvent } from 'react';

import type { Schema } from '../../core/api/types';
import { useSocketStore } from './socketStore';

type SocketPayloads = Schema<'SocketPayloads'>;

/** Calls the latest `handler` for each `event`. An event causes no render by itself. */
export function useSocketEvent<Event extends keyof SocketPayloads>(
  event: Event,
  handler: (payload: SocketPayloads[Event]) => void,
): void {
  const socket = useSocketStore((state) => state.socket);
  const handleEvent = useEffectEvent(handler);
  useEffect(() => {
    const listener = (payload: SocketPayloads[Event]): void => handleEvent(payload);
    socket?.on<string>(event, listener);
    return () => void socket?.off<string>(event, listener);
  }, [socket, event]);
}
