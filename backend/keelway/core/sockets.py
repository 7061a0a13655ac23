from typing import Any, Literal

from flask_socketio import SocketIO

from keelway.core.outbox import enqueue_message, register_outbox_handler
from keelway.core.schemas import ResponseModel

SocketEvent = Literal["position", "status", "notification", "enquiry:message"]

socketio = SocketIO()


def get_organization_room(org_id: str) -> str:
    return f"org:{org_id}"


def get_voyage_room(voyage_id: str) -> str:
    return f"voyage:{voyage_id}"


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def enqueue_socket_event(rooms: list[str], event: SocketEvent, data: ResponseModel) -> None:
    """Emit `event` after the commit. Every member of every room may read `data`."""
    body = data.model_dump(mode="json", by_alias=True)
    enqueue_message("socket", {"rooms": rooms, "event": event, "data": body})


@register_outbox_handler("socket")
def deliver_socket_event(rooms: list[str], event: str, data: dict[str, Any]) -> None:
    # The stubs omit lists, which reach a socket once even if it is in several of the rooms.
    socketio.emit(event, data, to=rooms)  # type: ignore[arg-type]
