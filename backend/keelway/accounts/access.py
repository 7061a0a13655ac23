"""Route decorators for requests that need no organization."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import wraps
from typing import Any

from flask import g, request
from sqlalchemy import bindparam, select

from keelway.accounts.models import UserSession
from keelway.accounts.sessions import decode_session_id
from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.errors import UnauthorizedError

View = Callable[..., Any]

_USER_ID_STATEMENT = select(UserSession.user_id).where(
    UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now")
)


@dataclass(frozen=True)
class Identity:
    user_id: str
    session_id: str


def get_bearer_token() -> str:
    scheme, _separator, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise UnauthorizedError
    return token


def authenticate_token(token: str) -> Identity:
    session_id = decode_session_id(token)
    parameters = {"session_id": session_id, "now": get_now()}
    user_id = db.session.connection().scalar(_USER_ID_STATEMENT, parameters)
    if user_id is None:
        raise UnauthorizedError
    return Identity(user_id, session_id)


def declare_security(view: View, *schemes: str) -> View:
    """Record the OpenAPI security schemes of `view`."""
    view.security_schemes = schemes  # type: ignore[attr-defined]
    return view


def allow_anonymous(view: View) -> View:
    return declare_security(view)


def require_session(view: View) -> View:
    """Pass the signed-in user to `view` as `identity`."""

    @wraps(view)
    def authenticate_request(**kwargs: Any) -> Any:
        identity = authenticate_token(get_bearer_token())
        g.user_id = identity.user_id
        return view(identity=identity, **kwargs)

    return declare_security(authenticate_request, "session")
