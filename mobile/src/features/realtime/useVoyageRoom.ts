import { useEffect } from 'react';

import { useSocketStore } from './socketStore';

/** Stacked screens share a voyage's room, so only the last of them leaves it. */
const subscriberCounts = new Map<string, number>();

/** Receives a voyage's events while mounted. Pass null while the organization may not follow it. */
export function useVoyageRoom(voyageId: string | null): void {
  const socket = useSocketStore((state) => state.socket);
  useEffect(() => {
    if (!socket || !voyageId) return undefined;
    const joinRoom = (): void => void socket.emit('voyage:join', { voyageId });
    subscriberCounts.set(voyageId, (subscriberCounts.get(voyageId) ?? 0) + 1);
    socket.on('connect', joinRoom);
    if (socket.connected) joinRoom();

    return () => {
      socket.off('connect', joinRoom);
      const remainingCount = (subscriberCounts.get(voyageId) ?? 1) - 1;
      if (remainingCount > 0) {
        subscriberCounts.set(voyageId, remainingCount);
        return;
      }
      subscriberCounts.delete(voyageId);
      if (socket.connected) socket.emit('voyage:leave', { voyageId });
    };
  }, [socket, voyageId]);
}
