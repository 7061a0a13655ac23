"""Reads bookings for one of their parties."""

from functools import cache
from typing import TypeVar

from sqlalchemy import bindparam, select
from sqlalchemy.orm import aliased

from keelway.bookings.actions import get_booking_role, list_allowed_actions
from keelway.bookings.models import Booking, BookingGroup, BookingParty
from keelway.bookings.pricing import calculate_freight
from keelway.bookings.schemas import (
    BookingEventResponse,
    BookingPage,
    BookingQuery,
    BookingResponse,
    BookingSummary,
)
from keelway.cargo.models import CargoOrder
from keelway.core.database import fetch_row
from keelway.core.errors import NotFoundError
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import AnySelect, Details, PagedStatement
from keelway.core.status_events import list_status_events
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.organizations.schemas import OrganizationSummary
from keelway.ports.itinerary import get_port_columns
from keelway.voyages.models import Voyage

ResponseT = TypeVar("ResponseT", bound=BookingSummary)

_shipper = aliased(Organization, name="shipper")
_carrier = aliased(Organization, name="carrier")


def _select_responses(model: type[BookingSummary]) -> AnySelect:
    response = build_model_column(
        model,
        Booking,
        **get_port_columns(Booking),
        shipper=build_model_column(OrganizationSummary, _shipper),
        carrier=build_model_column(OrganizationSummary, _carrier),
        commodity=CargoOrder.commodity,
        vessel_name=Vessel.name,
        distance_nm=Voyage.distance_nm,
    )
    return (
        select(response.label("response"))
        .join_from(Booking, _shipper, _shipper.id == Booking.shipper_org_id)
        .join(_carrier, _carrier.id == Booking.carrier_org_id)
        .join(CargoOrder, CargoOrder.id == Booking.cargo_order_id)
        .join(Vessel, Vessel.id == Booking.vessel_id)
    )


_LIST_DETAILS = Details(_select_responses(BookingSummary), Booking.id)
_DETAIL_STATEMENT = (
    _select_responses(BookingResponse)
    .join(Voyage, Voyage.id == Booking.voyage_id)
    .where(Booking.id == bindparam("booking_id"))
)


def list_bookings(actor: Actor, query: BookingQuery) -> BookingPage:
    """List the bookings in which the organization is shipper or carrier, newest first."""
    statement = _build_list_statement(
        query.group, bool(query.voyage_id), bool(query.cargo_order_id)
    )
    rows, next_cursor = statement.fetch_page(
        query, org_id=actor.org_id, voyage_id=query.voyage_id, cargo_order_id=query.cargo_order_id
    )
    items = [_complete_response(actor, row.response) for row in rows]
    return BookingPage(items=items, next_cursor=next_cursor)


def get_booking_response(actor: Actor, booking_id: str) -> BookingResponse:
    response: BookingResponse = fetch_row(_DETAIL_STATEMENT, booking_id=booking_id).response
    if actor.org_id not in (response.shipper_org_id, response.carrier_org_id):
        raise NotFoundError
    response.timeline = [
        BookingEventResponse(status=event.to_status, at=event.at)
        for event in list_status_events(booking_id)
    ]
    return _complete_response(actor, response)


@cache
def _build_list_statement(
    group: BookingGroup | None, has_voyage_filter: bool, has_order_filter: bool
) -> PagedStatement:
    statement = select().select_from(BookingParty).where(BookingParty.org_id == bindparam("org_id"))
    if group:
        statement = statement.where(BookingParty.status_group == group)
    if has_voyage_filter or has_order_filter:
        statement = statement.join(Booking, Booking.id == BookingParty.booking_id)
    if has_voyage_filter:
        statement = statement.where(Booking.voyage_id == bindparam("voyage_id"))
    if has_order_filter:
        statement = statement.where(Booking.cargo_order_id == bindparam("cargo_order_id"))
    return PagedStatement(statement, BookingParty.booking_id, details=_LIST_DETAILS)


def _complete_response(actor: Actor, response: ResponseT) -> ResponseT:
    response.role = get_booking_role(response, actor)
    response.allowed_actions = list_allowed_actions(actor, response)
    response.freight_amount = calculate_freight(response.quantity_t, response.rate)
    return response
