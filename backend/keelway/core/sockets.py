from collections.abc import Callable
from typing import Any, Literal, TypeVar

from flask_socketio import SocketIO

from keelway.core.outbox import enqueue_message, register_outbox_handler
from keelway.core.schemas import ResponseModel

SocketEvent = Literal["position", "status", "notification", "enquiry:message"]

ModelT = TypeVar("ModelT", bound=ResponseModel)

socketio = SocketIO()
payload_models: dict[str, type[ResponseModel]] = {}


def declare_socket_payload(event: SocketEvent) -> Callable[[type[ModelT]], type[ModelT]]:
    """Publish the decorated model in the OpenAPI file, as `SocketPayloads[event]`."""

    def declare(model: type[ModelT]) -> type[ModelT]:
        payload_models[event] = model
        return model

    return declare


def get_organization_room(org_id: str) -> str:
    return f"org:{org_id}"


def get_voyage_room(voyage_id: str) -> str:
    return f"voyage:{voyage_id}"


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: str) -> str:
    """Receives no events. It addresses the sockets of one session for revocation."""
    return f"session:{session_id}"


def get_follower_room(voyage_id: str, org_id: str) -> str:
    """Receives no events. It addresses one organization's sockets in a voyage room."""
    return f"follower:{voyage_id}:{org_id}"


def enqueue_socket_disconnect(room: str) -> None:
    """Disconnect the sockets in `room`, in every process, after the commit.

    Call it when their access changes. They reconnect and are authorized again.
    """
    enqueue_message("socket_disconnect", {"room": room})


@register_outbox_handler("socket_disconnect", has_priority=True)
def disconnect_sockets(room: str) -> None:
    socketio.close_room(room, namespace="/")


def enqueue_socket_event(rooms: list[str], event: SocketEvent, data: ResponseModel) -> None:
    """Emit `event` after the commit. Every member of every room may read `data`."""
    body = data.model_dump(mode="json", by_alias=True)
    enqueue_message("socket", {"rooms": rooms, "event": event, "data": body})


@register_outbox_handler("socket", has_priority=True)
def deliver_socket_event(rooms: list[str], event: str, data: dict[str, Any]) -> None:
    # The stubs omit lists, which reach a socket once even if it is in several of the rooms.
    socketio.emit(event, data, to=rooms)  # type: ignore[arg-type]
