"""Issues and reissues freight statements."""

from collections.abc import Sequence
from datetime import timedelta
from decimal import Decimal

from keelway.bookings.access import get_visible_booking
from keelway.bookings.actions import get_booking_role
from keelway.bookings.models import Booking, BookingRole, BookingStatus
from keelway.bookings.pricing import calculate_freight
from keelway.core.clock import get_now
from keelway.core.database import insert_entity
from keelway.core.errors import ConflictError, NotFoundError
from keelway.core.i18n import MoneyParameter, _
from keelway.core.money import AMOUNT_LIMIT
from keelway.laytime.service import get_tonnes_by_booking_id, set_loaded_tonnes
from keelway.organizations.access import Actor
from keelway.settlement.access import LockedStatement, check_role, lock_statement_for_action
from keelway.settlement.actions import StatementAction
from keelway.settlement.figures import calculate_figures
from keelway.settlement.models import (
    FreightStatement,
    StatementEventKind,
    StatementLaytimeSource,
    StatementStatus,
)
from keelway.settlement.schemas import StatementAmendmentRequest, StatementFigures
from keelway.settlement.transitions import (
    STATEMENT_TRANSITIONS,
    change_statement_status,
    record_event,
)
from keelway.tally.totals import get_loaded_tonnes

DEPOSIT_RELEASE_DELAY = timedelta(days=7)


def issue_statements(voyage_id: str, bookings: Sequence[Booking], actor_id: str | None) -> None:
    """`bookings` are all the completed bookings of the voyage, locked."""
    tally = get_loaded_tonnes(voyage_id)
    tonnes = {booking.id: tally.get(booking.id, booking.quantity_t) for booking in bookings}
    for booking in bookings:
        statement = FreightStatement(
            booking_id=booking.id,
            shipper_org_id=booking.shipper_org_id,
            carrier_org_id=booking.carrier_org_id,
            awaited_org_id=booking.shipper_org_id,
            deposit_amount=booking.deposit_amount,
        )
        locked = LockedStatement(booking, statement, actor_id, BookingRole.CARRIER)
        _apply_figures(locked, calculate_figures(booking, tonnes, tally.get(booking.id)))
        STATEMENT_TRANSITIONS.record_creation(insert_entity(statement), actor_id)
        _schedule_deposit_release(statement)
        record_event(locked, StatementEventKind.ISSUED, statement.total_amount)


def recalculate_figures(
    actor: Actor, booking_id: str, loaded_t: Decimal | None
) -> StatementFigures:
    booking = get_visible_booking(actor, booking_id)
    check_role(get_booking_role(booking, actor), StatementAction.REISSUE)
    if booking.status != BookingStatus.COMPLETED:
        raise NotFoundError
    return _calculate_current_figures(booking, loaded_t)


def reissue_statement(actor: Actor, booking_id: str, body: StatementAmendmentRequest) -> None:
    locked = lock_statement_for_action(actor, booking_id, StatementAction.REISSUE, body.revision)
    statement = locked.statement
    figures = _calculate_current_figures(locked.booking, body.loaded_t)
    stated_amounts = (body.demurrage_amount, body.despatch_amount)
    if stated_amounts != (figures.demurrage_amount, figures.despatch_amount):
        figures.demurrage_amount, figures.despatch_amount = stated_amounts
        figures.laytime_source = StatementLaytimeSource.CARRIER
    _apply_figures(locked, figures)
    statement.revision += 1

    if statement.status == StatementStatus.REFERRED:
        # Otherwise the carrier could take the deposit away from the back office by reissuing.
        change_statement_status(locked, StatementStatus.REFERRED)
    else:
        change_statement_status(locked, StatementStatus.ISSUED)
        _schedule_deposit_release(statement)
    record_event(locked, StatementEventKind.REISSUED, statement.total_amount, body.remark)


def _calculate_current_figures(booking: Booking, loaded_t: Decimal | None) -> StatementFigures:
    tallied_t = get_loaded_tonnes(booking.voyage_id).get(booking.id)
    tonnes = get_tonnes_by_booking_id(booking.voyage_id)
    tonnes[booking.id] = loaded_t or tallied_t or booking.quantity_t
    return calculate_figures(booking, tonnes, tallied_t)


def _apply_figures(locked: LockedStatement, figures: StatementFigures) -> None:
    booking, statement = locked.booking, locked.statement
    freight_amount = calculate_freight(figures.loaded_t, booking.rate)
    charged_amount = freight_amount + figures.demurrage_amount
    if max(charged_amount, figures.despatch_amount + booking.deposit_amount) >= AMOUNT_LIMIT:
        raise ConflictError(
            "statement_limit_exceeded",
            _(
                "The statement for {reference} must come to less than {limit}.",
                reference=booking.reference,
                limit=MoneyParameter(AMOUNT_LIMIT, booking.currency),
            ),
        )
    set_loaded_tonnes(booking.id, figures.loaded_t)
    statement.loaded_t = figures.loaded_t
    statement.tonnes_source = figures.tonnes_source
    statement.freight_amount = freight_amount
    statement.demurrage_amount = figures.demurrage_amount
    statement.despatch_amount = figures.despatch_amount
    statement.laytime_source = figures.laytime_source
    statement.issued_at = get_now()


def _schedule_deposit_release(statement: FreightStatement) -> None:
    if statement.deposit_held_amount > 0:
        statement.deposit_release_at = statement.issued_at + DEPOSIT_RELEASE_DELAY
