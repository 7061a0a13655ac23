"""Authorizes sockets and their rooms like requests.

A socket joins the room that revokes an access before that access is checked. A concurrent
revocation therefore either fails the check or disconnects the socket.
"""

import logging
from contextlib import suppress

from flask import session
from flask_socketio import join_room, leave_room
from pydantic import ValidationError
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError
from sqlalchemy.exc import SQLAlchemyError

from keelway.accounts.access import authenticate_token
from keelway.accounts.sessions import decode_session_id
from keelway.core.errors import ApiError
from keelway.core.schemas import EntityId, RequestModel
from keelway.core.sockets import (
    get_follower_room,
    get_organization_room,
    get_session_room,
    get_user_room,
    get_voyage_room,
    socketio,
)
from keelway.organizations.access import authenticate_actor
from keelway.voyages.access import get_followed_voyage

logger = logging.getLogger(__name__)


class Credentials(RequestModel):
    token: str
    org_id: EntityId


class VoyageRoomRequest(RequestModel):
    voyage_id: EntityId


@socketio.on("connect")
def authorize_connection(auth: object = None) -> None:
    try:
        credentials = Credentials.model_validate(auth)
        _join_room(get_session_room(decode_session_id(credentials.token)))
        _join_room(get_user_room(authenticate_token(credentials.token).user_id))
        actor = authenticate_actor(credentials.token, credentials.org_id)
    except ValidationError as error:
        raise SocketRefusedError("validation_failed") from error
    except ApiError as error:
        raise SocketRefusedError(error.code) from error
    except SQLAlchemyError as error:
        # Without a refusal, the client would wait for an answer and never retry.
        logger.exception("Socket authorization failed")
        raise SocketRefusedError("unavailable") from error
    _join_room(get_organization_room(actor.org_id))
    # Flask-SocketIO keeps one session per socket, in memory.
    session.update(token=credentials.token, org_id=actor.org_id)


@socketio.on("voyage:join")
def join_voyage_room(payload: object = None) -> dict[str, str | None]:
    try:
        voyage_id = VoyageRoomRequest.model_validate(payload).voyage_id
    except ValidationError:
        return {"error": "validation_failed"}
    follower_room = get_follower_room(voyage_id, session["org_id"])
    _join_room(follower_room)
    try:
        get_followed_voyage(authenticate_actor(session["token"], session["org_id"]), voyage_id)
    except ApiError as error:
        leave_room(get_voyage_room(voyage_id))
        leave_room(follower_room)
        return {"error": error.code}
    _join_room(get_voyage_room(voyage_id))
    return {"error": None}


@socketio.on("voyage:leave")
def leave_voyage_room(payload: object = None) -> dict[str, str | None]:
    try:
        voyage_id = VoyageRoomRequest.model_validate(payload).voyage_id
    except ValidationError:
        return {"error": "validation_failed"}
    leave_room(get_voyage_room(voyage_id))
    leave_room(get_follower_room(voyage_id, session["org_id"]))
    return {"error": None}


def _join_room(room: str) -> None:
    """Do nothing if the socket disconnected while its handler was running."""
    # Socket.IO raises KeyError for an unknown socket, and ValueError if it has no socket at all.
    with suppress(KeyError, ValueError):
        join_room(room)
