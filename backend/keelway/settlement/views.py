"""Reads freight statements."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from keelway.bookings.actions import get_booking_role
from keelway.bookings.models import Booking
from keelway.core.database import AnyRow, db, fetch_rows
from keelway.core.errors import NotFoundError
from keelway.core.pagination import PageQuery, fetch_page
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.settlement.actions import list_allowed_actions
from keelway.settlement.models import FreightStatement, StatementEvent, StatementStatus
from keelway.settlement.schemas import (
    StatementAmounts,
    StatementEventResponse,
    StatementPage,
    StatementResponse,
    StatementSummary,
)

_Shipper, _Carrier = aliased(Organization), aliased(Organization)
_SUMMARY_QUERY = (
    select(
        FreightStatement,
        Booking.shipper_org_id,
        Booking.reference,
        Booking.rate,
        Booking.currency,
        Booking.quantity_t.label("booked_t"),
        _Shipper.name.label("shipper_name"),
        _Carrier.name.label("carrier_name"),
    )
    .join(Booking, Booking.id == FreightStatement.booking_id)
    .join(_Shipper, _Shipper.id == Booking.shipper_org_id)
    .join(_Carrier, _Carrier.id == Booking.carrier_org_id)
)

_DETAIL_STATEMENT = _SUMMARY_QUERY.where(Booking.id == bindparam("booking_id"))
_EVENTS_STATEMENT = (
    select(*(getattr(StatementEvent, name) for name in StatementEventResponse.model_fields))
    .where(StatementEvent.statement_id == bindparam("statement_id"))
    .order_by(StatementEvent.id)
)


def get_statement_response(actor: Actor, booking_id: str) -> StatementResponse:
    row = _fetch_row(booking_id)
    if actor.org_id not in (row.shipper_org_id, row.FreightStatement.carrier_org_id):
        raise NotFoundError
    role = get_booking_role(row, actor)
    return StatementResponse(
        **dict(_build_summary(row)),
        role=role,
        allowed_actions=list_allowed_actions(actor, row.FreightStatement, role),
        history=list_statement_events(row.FreightStatement.id),
    )


def get_statement_summary(booking_id: str) -> StatementSummary:
    """The caller checks access."""
    return _build_summary(_fetch_row(booking_id))


def list_statement_events(statement_id: str) -> list[StatementEventResponse]:
    rows = fetch_rows(_EVENTS_STATEMENT, statement_id=statement_id)
    return [StatementEventResponse.model_validate(row._asdict()) for row in rows]


def list_referred_disputes(query: PageQuery) -> StatementPage:
    """List the statements that await the back office, oldest first."""
    statement = _SUMMARY_QUERY.where(FreightStatement.status == StatementStatus.REFERRED)
    rows, next_cursor = fetch_page(statement, query, FreightStatement.id, is_descending=False)
    return StatementPage(items=[_build_summary(row) for row in rows], next_cursor=next_cursor)


def _fetch_row(booking_id: str) -> AnyRow:
    row = db.session.execute(_DETAIL_STATEMENT, {"booking_id": booking_id}).first()
    if row is None:
        raise NotFoundError
    return row


def _build_summary(row: AnyRow) -> StatementSummary:
    amounts = StatementAmounts.model_validate(row.FreightStatement)
    return StatementSummary.model_validate(dict(amounts) | row._asdict())
