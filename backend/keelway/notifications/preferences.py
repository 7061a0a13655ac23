"""Which channels alert a user, by category. The in-app list always has every notification."""

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from keelway.core.database import db
from keelway.notifications.models import NotificationCategory, NotificationPreference
from keelway.notifications.schemas import NotificationPreferencePatch

DEFAULT_CHANNELS = {"is_push_enabled": True, "is_email_enabled": False}


def list_preferences(user_id: str) -> list[NotificationPreference]:
    rows = db.session.scalars(select(NotificationPreference).filter_by(user_id=user_id))
    stored = {row.category: row for row in rows}
    return [stored.get(category) or _build_default(category) for category in NotificationCategory]


def update_preference(user_id: str, patch: NotificationPreferencePatch) -> None:
    changes = patch.model_dump(exclude_none=True)
    db.session.execute(
        insert(NotificationPreference)
        .values(user_id=user_id, **(DEFAULT_CHANNELS | changes))
        .on_duplicate_key_update(changes)
    )


def _build_default(category: NotificationCategory) -> NotificationPreference:
    return NotificationPreference(category=category, **DEFAULT_CHANNELS)
