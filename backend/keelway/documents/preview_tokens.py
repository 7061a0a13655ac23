"""Signed URLs for previews. A WebView sends no custom header with the requests for its images."""

from datetime import datetime, timedelta
from functools import lru_cache

import jwt
from sqlalchemy import select

from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.digests import calculate_digest
from keelway.core.errors import NotFoundError
from keelway.documents.access import get_visible_document
from keelway.documents.models import Document
from keelway.organizations.access import Actor
from keelway.organizations.models import Membership, MembershipStatus

PREVIEW_PREFIX = "/document-previews"
_ALGORITHM = "HS256"


def build_preview_path(actor: Actor, document_id: str) -> str:
    # Rounding keeps the URL constant within an hour, so a refreshed list reloads no thumbnail.
    expires_at = get_now().replace(minute=0, second=0, microsecond=0) + timedelta(hours=2)
    return _sign_path(actor.user_id, actor.org_id, document_id, expires_at)


def get_previewed_document(token: str) -> Document:
    """Return the document if the token's user can still see it, or raise a 404."""
    try:
        # PyJWT would compare `exp` with the system time, and not with the application's clock.
        claims = jwt.decode(token, _derive_key(), [_ALGORITHM], options={"verify_exp": False})
    except jwt.InvalidTokenError as error:
        raise NotFoundError from error
    role = db.session.scalar(
        select(Membership.role).filter_by(
            user_id=claims["sub"], org_id=claims["org"], status=MembershipStatus.ACTIVE
        )
    )
    if role is None or claims["exp"] <= get_now().timestamp():
        raise NotFoundError
    actor = Actor(claims["sub"], claims["org"], role, is_verified=False)
    return get_visible_document(actor, claims["doc"])


@lru_cache(maxsize=10_000)
def _sign_path(user_id: str, org_id: str, document_id: str, expires_at: datetime) -> str:
    claims = {"sub": user_id, "org": org_id, "doc": document_id, "exp": expires_at}
    return f"{PREVIEW_PREFIX}/{jwt.encode(claims, _derive_key(), _ALGORITHM)}"


def _derive_key() -> jwt.Key:
    """Return a key of its own, so that a preview token is never valid as a session token."""
    return jwt.Key.load(calculate_digest(PREVIEW_PREFIX), _ALGORITHM)
