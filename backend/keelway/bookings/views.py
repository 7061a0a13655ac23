"""Reads bookings for one of their parties, as columns rather than entities for speed."""

from functools import cache
from typing import Any

from sqlalchemy import Row, bindparam, select
from sqlalchemy.orm import Bundle, aliased

from keelway.bookings.actions import get_booking_role, list_allowed_actions
from keelway.bookings.models import Booking, BookingGroup, BookingParty
from keelway.bookings.pricing import calculate_freight
from keelway.bookings.schemas import BookingPage, BookingQuery, BookingResponse, BookingSummary
from keelway.cargo.models import CargoOrder
from keelway.core.database import db
from keelway.core.errors import NotFoundError
from keelway.core.pagination import PagedStatement
from keelway.core.status_events import list_status_events
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization, VerificationStatus
from keelway.ports.schemas import get_port_summary
from keelway.voyages.models import Voyage

_shipper = aliased(Organization, name="shipper_organization")
_carrier = aliased(Organization, name="carrier_organization")


def _bundle_organization(name: str, organization: type[Organization]) -> Bundle[Any]:
    is_verified = organization.verification_status == VerificationStatus.VERIFIED
    return Bundle(
        name,
        organization.id,
        organization.name,
        organization.type,
        organization.country,
        is_verified.label("is_verified"),
    )


_SUMMARY_STATEMENT = (
    select(
        *(getattr(Booking, name) for name in BookingSummary.model_fields if hasattr(Booking, name)),
        _bundle_organization("shipper", _shipper),
        _bundle_organization("carrier", _carrier),
        CargoOrder.commodity,
        Vessel.name.label("vessel_name"),
    )
    .select_from(Booking)
    .join(_shipper, _shipper.id == Booking.shipper_org_id)
    .join(_carrier, _carrier.id == Booking.carrier_org_id)
    .join(CargoOrder, CargoOrder.id == Booking.cargo_order_id)
    .join(Vessel, Vessel.id == Booking.vessel_id)
)
_PAGE_STATEMENT = _SUMMARY_STATEMENT.where(
    Booking.id.in_(bindparam("booking_ids", expanding=True))
).order_by(Booking.id.desc())
_DETAIL_STATEMENT = (
    _SUMMARY_STATEMENT.add_columns(
        Voyage.distance_nm, Booking.laytime_terms, Booking.other_terms, Booking.remark
    )
    .join(Voyage, Voyage.id == Booking.voyage_id)
    .where(Booking.id == bindparam("booking_id"))
)


def list_bookings(actor: Actor, query: BookingQuery) -> BookingPage:
    """List the bookings in which the organization is shipper or carrier, newest first."""
    # The page is chosen before the joins, which would make MySQL sort all matching bookings.
    statement = _build_id_statement(query.group, bool(query.voyage_id), bool(query.cargo_order_id))
    id_rows, next_cursor = statement.fetch_page(
        query, org_id=actor.org_id, voyage_id=query.voyage_id, cargo_order_id=query.cargo_order_id
    )
    rows = db.session.execute(_PAGE_STATEMENT, {"booking_ids": [row[0] for row in id_rows]})
    items = [BookingSummary.model_validate(_build_fields(actor, row)) for row in rows]
    return BookingPage(items=items, next_cursor=next_cursor)


def get_booking_response(actor: Actor, booking_id: str) -> BookingResponse:
    row = db.session.execute(_DETAIL_STATEMENT, {"booking_id": booking_id}).first()
    if row is None or actor.org_id not in (row.shipper_org_id, row.carrier_org_id):
        raise NotFoundError
    timeline = [{"status": event.to_status, "at": event.at} for event in list_status_events(row.id)]
    return BookingResponse.model_validate({**_build_fields(actor, row), "timeline": timeline})


@cache
def _build_id_statement(
    group: BookingGroup | None, has_voyage_filter: bool, has_order_filter: bool
) -> PagedStatement:
    statement = select(BookingParty.booking_id).where(BookingParty.org_id == bindparam("org_id"))
    if group:
        statement = statement.where(BookingParty.status_group == group)
    if has_voyage_filter or has_order_filter:
        statement = statement.join(Booking, Booking.id == BookingParty.booking_id)
    if has_voyage_filter:
        statement = statement.where(Booking.voyage_id == bindparam("voyage_id"))
    if has_order_filter:
        statement = statement.where(Booking.cargo_order_id == bindparam("cargo_order_id"))
    return PagedStatement(statement, BookingParty.booking_id)


def _build_fields(actor: Actor, row: Row[*tuple[Any, ...]]) -> dict[str, object]:
    return {
        **row._asdict(),
        "role": get_booking_role(row, actor),
        "allowed_actions": list_allowed_actions(actor, row),
        "freight_amount": calculate_freight(row.quantity_t, row.rate),
        "load_port_details": get_port_summary(row.load_port),
        "discharge_port_details": get_port_summary(row.discharge_port),
    }
