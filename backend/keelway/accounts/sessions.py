from datetime import timedelta
from functools import cache, lru_cache

import jwt
from sqlalchemy import delete

from keelway.accounts.models import User, UserSession
from keelway.accounts.schemas import SessionRequest, SessionResponse, UserResponse
from keelway.accounts.sign_in_codes import consume_sign_in_code
from keelway.accounts.users import get_or_create_user
from keelway.core.clock import get_now
from keelway.core.database import db, insert_entity, lock_entity
from keelway.core.errors import UnauthorizedError
from keelway.core.settings import get_settings
from keelway.core.sockets import enqueue_socket_disconnect, get_session_room

# Longer than any voyage, so that a phone at sea is still signed in when it reconnects.
SESSION_LIFETIME = timedelta(days=180)
TOKEN_ALGORITHM = "HS256"


def sign_in_with_code(body: SessionRequest, language: str) -> SessionResponse:
    consume_sign_in_code(body.email, body.code)
    return create_session(get_or_create_user(body.email, language), body.device_name)


def create_session(user: User, device_name: str | None = None) -> SessionResponse:
    """Signing in cancels a deletion request. The lock orders this against the purge."""
    lock_entity(User, user.id).deletion_requested_at = None
    session = insert_entity(
        UserSession(
            user_id=user.id, device_name=device_name, expires_at=get_now() + SESSION_LIFETIME
        )
    )
    token = jwt.encode({"jti": session.id}, _load_key(get_settings().secret_key), TOKEN_ALGORITHM)
    return SessionResponse(token=token, user=UserResponse.model_validate(user))


def decode_session_id(token: str) -> str:
    """Verify the signature. The session row decides expiry and revocation."""
    return _decode_token(token, get_settings().secret_key)


@lru_cache(maxsize=10_000)
def _decode_token(token: str, secret_key: str) -> str:
    try:
        claims = jwt.decode(
            token, _load_key(secret_key), [TOKEN_ALGORITHM], options={"require": ["jti"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return str(claims["jti"])


@cache
def _load_key(secret_key: str) -> jwt.Key:
    return jwt.Key.load(secret_key, TOKEN_ALGORITHM)


def revoke_session(session_id: str) -> None:
    db.session.execute(delete(UserSession).where(UserSession.id == session_id))
    enqueue_socket_disconnect(get_session_room(session_id))
