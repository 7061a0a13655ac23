"""A user's sessions, shown to them as signed-in devices."""

from sqlalchemy import select

from keelway.accounts.access import Identity
from keelway.accounts.models import UserSession
from keelway.accounts.schemas import DevicePage
from keelway.accounts.sessions import revoke_session
from keelway.core.clock import get_now
from keelway.core.database import get_entity
from keelway.core.errors import NotFoundError
from keelway.core.pagination import PageQuery, fetch_page


def list_devices(identity: Identity, query: PageQuery) -> DevicePage:
    statement = select(
        UserSession.id,
        UserSession.device_name,
        UserSession.created_at,
        (UserSession.id == identity.session_id).label("is_current"),
    ).where(UserSession.user_id == identity.user_id, UserSession.expires_at > get_now())
    rows, next_cursor = fetch_page(statement, query, UserSession.id)
    return DevicePage(items=rows, next_cursor=next_cursor)


def remove_device(user_id: str, session_id: str) -> None:
    if get_entity(UserSession, session_id).user_id != user_id:
        raise NotFoundError
    revoke_session(session_id)
