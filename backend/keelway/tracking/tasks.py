"""Asks the carrier for a new position, once for each position that becomes stale."""

from datetime import timedelta

from sqlalchemy import Select, select

from keelway.core.clock import get_now
from keelway.core.database import db, lock_entity
from keelway.core.i18n import _
from keelway.core.jobs import register_periodic_job
from keelway.core.status_events import EntityType
from keelway.core.transactions import run_for_each_id
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.permissions import Permission
from keelway.tracking.models import PositionReminder
from keelway.tracking.staleness import STALE_AFTER
from keelway.voyages.models import Voyage, VoyageStatus


@register_periodic_job(timedelta(minutes=15))
def send_position_reminders() -> None:
    run_for_each_id(_remind_if_due, db.session.scalars(_select_due_voyage_ids()))


def _select_due_voyage_ids() -> Select[str]:
    return (
        select(Voyage.id)
        .outerjoin(PositionReminder)
        .where(
            Voyage.status == VoyageStatus.IN_PROGRESS,
            Voyage.position_reported_at < get_now() - STALE_AFTER,
            Voyage.position_reported_at.is_distinct_from(PositionReminder.position_reported_at),
        )
    )


def _remind_if_due(voyage_id: str) -> None:
    voyage = lock_entity(Voyage, voyage_id)
    if db.session.scalar(_select_due_voyage_ids().where(Voyage.id == voyage_id)) is None:
        return
    db.session.merge(
        PositionReminder(voyage_id=voyage_id, position_reported_at=voyage.position_reported_at)
    )
    content = NotificationContent(
        kind="voyage.position_due",
        entity_type=EntityType.VOYAGE,
        entity_id=voyage_id,
        title=_("Position report due"),
        body=_(
            "The last position of {vessel} is more than {hours} hours old. Report a new one.",
            vessel=voyage.vessel.name,
            hours=STALE_AFTER // timedelta(hours=1),
        ),
    )
    notify_members(voyage.org_id, Permission.OPERATE, content)
