from sqlalchemy import select

from keelway.bookings.manifest import list_manifest_bookings
from keelway.bookings.models import Booking, BookingStatus
from keelway.core.database import db
from keelway.core.pagination import PageQuery, fetch_page
from keelway.fleet.models import Hold
from keelway.organizations.access import Actor
from keelway.tally.discrepancy import TOLERANCE_PCT, exceeds_tolerance, has_discharge_ended
from keelway.tally.models import TallyEntry
from keelway.tally.schemas import (
    TallyBookingResponse,
    TallyEntryPage,
    TallyHoldResponse,
    TallyResponse,
    TallyTotals,
)
from keelway.tally.totals import IS_CURRENT, list_subtotals, sum_by_booking, sum_subtotals
from keelway.voyages.access import get_followed_voyage

RECENT_ENTRY_COUNT = 50


def list_tally_entries(actor: Actor, voyage_id: str, query: PageQuery) -> TallyEntryPage:
    """List the current entries of the bookings that `actor` is a party to, newest first."""
    voyage = get_followed_voyage(actor, voyage_id)
    statement = (
        select(
            TallyEntry.__table__,
            Hold.number.label("hold_number"),
            (Booking.status == BookingStatus.CANCELLED).label("is_booking_cancelled"),
        )
        .join(Hold, Hold.id == TallyEntry.hold_id)
        .join(Booking, Booking.id == TallyEntry.booking_id)
        .where(TallyEntry.voyage_id == voyage_id, IS_CURRENT)
    )
    if actor.org_id != voyage.org_id:
        statement = statement.where(Booking.shipper_org_id == actor.org_id)
    rows, next_cursor = fetch_page(statement, query, TallyEntry.at, TallyEntry.id)
    return TallyEntryPage(items=rows, next_cursor=next_cursor)


def get_tally_response(actor: Actor, voyage_id: str) -> TallyResponse:
    voyage = get_followed_voyage(actor, voyage_id)
    manifest = list_manifest_bookings(voyage, actor.org_id)
    visible_ids = {booking.id for booking in manifest}
    subtotals = [item for item in list_subtotals(voyage_id) if item.booking_id in visible_ids]
    totals_by_booking = sum_by_booking(subtotals)
    is_final = has_discharge_ended(voyage)

    bookings = []
    for booking in manifest:
        totals = totals_by_booking.get(booking.id, TallyTotals())
        has_discrepancy = is_final and exceeds_tolerance(totals)
        bookings.append(
            TallyBookingResponse(**dict(booking), totals=totals, has_discrepancy=has_discrepancy)
        )
    holds = [
        TallyHoldResponse(
            id=hold.id,
            number=hold.number,
            totals=sum_subtotals([item for item in subtotals if item.hold_id == hold.id]),
        )
        for hold in voyage.vessel.holds
    ]
    voyage_totals = sum_subtotals(subtotals)
    is_carrier = actor.org_id == voyage.org_id
    return TallyResponse(
        holds=holds,
        bookings=bookings,
        subtotals=subtotals,
        totals=voyage_totals,
        has_discharge_ended=is_final,
        has_discrepancy=is_final and exceeds_tolerance(voyage_totals),
        tolerance_pct=TOLERANCE_PCT,
        recent_entry_ids=_list_recent_entry_ids(voyage_id, actor.user_id) if is_carrier else [],
    )


def _list_recent_entry_ids(voyage_id: str, clerk_id: str) -> list[str]:
    statement = (
        select(TallyEntry.id)
        .filter_by(voyage_id=voyage_id, clerk_id=clerk_id)
        .order_by(TallyEntry.received_at.desc())
        .limit(RECENT_ENTRY_COUNT)
    )
    return list(db.session.scalars(statement))
