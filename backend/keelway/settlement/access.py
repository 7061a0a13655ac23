"""Finds and locks freight statements."""

from dataclasses import dataclass

from sqlalchemy import bindparam, select

from keelway.bookings.access import check_party
from keelway.bookings.actions import get_booking_role
from keelway.bookings.models import Booking, BookingRole
from keelway.core.database import db, lock_entity
from keelway.core.errors import ConflictError, ForbiddenError, NotFoundError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.settlement.actions import StatementAction, list_party_actions
from keelway.settlement.models import FreightStatement

_REQUIRED_ROLES = {
    StatementAction.ACCEPT: BookingRole.SHIPPER,
    StatementAction.DISPUTE: BookingRole.SHIPPER,
    StatementAction.REISSUE: BookingRole.CARRIER,
}
_RELOAD_STATEMENT = (
    select(FreightStatement)
    .filter_by(booking_id=bindparam("booking_id"))
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class LockedStatement:
    """A locked booking, its statement, and who is changing it."""

    booking: Booking
    statement: FreightStatement
    actor_id: str | None = None
    # None for a job or the back office.
    role: BookingRole | None = None


def lock_statement(
    booking_id: str, actor_id: str | None = None, role: BookingRole | None = None
) -> LockedStatement:
    booking = lock_entity(Booking, booking_id)
    statement = db.session.scalar(_RELOAD_STATEMENT, {"booking_id": booking_id})
    if statement is None:
        raise NotFoundError
    return LockedStatement(booking, statement, actor_id, role)


def lock_statement_for_action(
    actor: Actor, booking_id: str, action: StatementAction, revision: int
) -> LockedStatement:
    """Raise a 409 unless `revision` is current and the status allows `action`."""
    role = get_booking_role(check_party(actor, lock_entity(Booking, booking_id)), actor)
    check_role(role, action)
    locked = lock_statement(booking_id, actor.user_id, role)
    if locked.statement.revision != revision:
        raise ConflictError(
            "statement_revised", _("This statement has been revised. Check the new figures.")
        )
    if action not in list_party_actions(locked.statement, role):
        raise ConflictError(
            "status_changed", _("This statement has changed, so this is no longer possible.")
        )
    return locked


def check_role(role: BookingRole, action: StatementAction) -> None:
    if _REQUIRED_ROLES.get(action, role) != role:
        raise ForbiddenError("wrong_party", _("Only the other party to this booking can do this."))
