from decimal import Decimal

from sqlalchemy import bindparam, select

from keelway.bookings.manifest import ManifestBooking, list_manifest_bookings
from keelway.bookings.models import LIVE_STATUSES
from keelway.core.database import fetch_rows
from keelway.fleet.holds import list_hold_rows
from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission
from keelway.stowage.models import StowageLine
from keelway.stowage.schemas import (
    StowageBookingResponse,
    StowageHoldResponse,
    StowageResponse,
    StowageSuggestionResponse,
)
from keelway.stowage.suggestion import suggest_allocations
from keelway.voyages.access import get_followed_voyage, get_own_voyage
from keelway.voyages.models import ACTIVE_STATUSES, Voyage

_LINES_STATEMENT = select(StowageLine.hold_id, StowageLine.booking_id, StowageLine.tonnes).where(
    StowageLine.voyage_id == bindparam("voyage_id"),
    StowageLine.booking_id.in_(bindparam("booking_ids")),
)


def list_stowable_bookings(voyage: Voyage, org_id: str) -> list[ManifestBooking]:
    manifest = list_manifest_bookings(voyage, org_id)
    return [booking for booking in manifest if booking.status in LIVE_STATUSES]


def get_stowage_response(actor: Actor, voyage_id: str) -> StowageResponse:
    voyage = get_followed_voyage(actor, voyage_id)
    manifest = list_stowable_bookings(voyage, actor.org_id)
    booking_ids = [booking.id for booking in manifest]
    lines = fetch_rows(_LINES_STATEMENT, voyage_id=voyage_id, booking_ids=booking_ids)

    bookings = []
    for booking in manifest:
        stowed_t = sum((line.tonnes for line in lines if line.booking_id == booking.id), Decimal())
        bookings.append(
            StowageBookingResponse(
                **dict(booking), stowed_t=stowed_t, unstowed_t=booking.quantity_t - stowed_t
            )
        )
    holds = [
        StowageHoldResponse(
            id=hold.id,
            number=hold.number,
            capacity_t=hold.capacity_t,
            stowed_t=sum((line.tonnes for line in lines if line.hold_id == hold.id), Decimal()),
        )
        for hold in list_hold_rows(voyage.vessel_id)
    ]
    is_carrier = actor.org_id == voyage.org_id
    can_edit = (
        is_carrier and actor.has_permission(Permission.OPERATE) and voyage.status in ACTIVE_STATUSES
    )
    return StowageResponse(
        holds=holds,
        bookings=bookings,
        lines=lines,
        is_carrier=is_carrier,
        allowed_actions=["edit"] if can_edit and bookings else [],
    )


def get_suggestion_response(actor: Actor, voyage_id: str) -> StowageSuggestionResponse:
    voyage = get_own_voyage(actor, voyage_id)
    allocations = suggest_allocations(
        {hold.id: hold.capacity_t for hold in list_hold_rows(voyage.vessel_id)},
        {item.id: item.quantity_t for item in list_stowable_bookings(voyage, actor.org_id)},
    )
    return StowageSuggestionResponse(lines=allocations)
