from sqlalchemy import bindparam, or_, select

from keelway.bookings.manifest import list_manifest_bookings
from keelway.bookings.models import Booking, BookingStatus
from keelway.core.database import fetch_rows
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import Details, PagedStatement, PageQuery
from keelway.fleet.holds import list_hold_rows
from keelway.fleet.models import Hold
from keelway.organizations.access import Actor
from keelway.tally.discrepancy import TOLERANCE_PCT, exceeds_tolerance, has_discharge_ended
from keelway.tally.models import TallyEntry
from keelway.tally.schemas import (
    TallyBookingResponse,
    TallyEntryPage,
    TallyEntryResponse,
    TallyHoldResponse,
    TallyResponse,
    TallyTotals,
)
from keelway.tally.totals import IS_CURRENT, list_subtotals, sum_by_booking, sum_subtotals
from keelway.voyages.access import get_followed_carrier_id, get_followed_voyage

RECENT_ENTRY_COUNT = 50

_ENTRY = build_model_column(
    TallyEntryResponse,
    TallyEntry,
    hold_number=Hold.number,
    is_booking_cancelled=Booking.status == BookingStatus.CANCELLED,
)
_ENTRIES_STATEMENT = PagedStatement(
    select()
    .join_from(TallyEntry, Booking, Booking.id == TallyEntry.booking_id)
    .where(
        TallyEntry.voyage_id == bindparam("voyage_id"),
        IS_CURRENT,
        or_(
            Booking.shipper_org_id == bindparam("org_id"),
            Booking.carrier_org_id == bindparam("org_id"),
        ),
    ),
    TallyEntry.at,
    TallyEntry.id,
    details=Details(
        select(_ENTRY)
        .join_from(TallyEntry, Hold, Hold.id == TallyEntry.hold_id)
        .join(Booking, Booking.id == TallyEntry.booking_id),
        TallyEntry.id,
    ),
)
_RECENT_ENTRIES_STATEMENT = (
    select(TallyEntry.id)
    .filter_by(voyage_id=bindparam("voyage_id"), clerk_id=bindparam("clerk_id"))
    .order_by(TallyEntry.received_at.desc())
    .limit(RECENT_ENTRY_COUNT)
)


def list_tally_entries(actor: Actor, voyage_id: str, query: PageQuery) -> TallyEntryPage:
    """List the current entries of the bookings that `actor` is a party to, newest first."""
    get_followed_carrier_id(actor, voyage_id)
    rows, next_cursor = _ENTRIES_STATEMENT.fetch_page(
        query, voyage_id=voyage_id, org_id=actor.org_id
    )
    return TallyEntryPage(items=[row[0] for row in rows], next_cursor=next_cursor)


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
        for hold in list_hold_rows(voyage.vessel_id)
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
    rows = fetch_rows(_RECENT_ENTRIES_STATEMENT, voyage_id=voyage_id, clerk_id=clerk_id)
    return [row.id for row in rows]
