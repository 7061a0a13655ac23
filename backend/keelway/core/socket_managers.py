"""Client managers for which closing a room disconnects its sockets.

Socket.IO can list a room's sockets only within one process, but it relays `close_room` to all.
"""

from socketio import Manager, RedisManager


class DisconnectingManager(Manager):  # type: ignore[misc]
    def close_room(self, room: str, namespace: str) -> None:
        for sid, _engine_sid in list(self.get_participants(namespace, room)):
            self.server.disconnect(sid, namespace=namespace, ignore_queue=True)


class DisconnectingRedisManager(RedisManager, DisconnectingManager):  # type: ignore[misc]
    """`RedisManager` calls the `close_room` of its next base class in each process."""


def create_client_manager(redis_url: str | None) -> Manager:
    return DisconnectingRedisManager(redis_url) if redis_url else DisconnectingManager()
