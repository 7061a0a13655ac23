from collections.abc import Sequence

from keelway.bookings.models import BookingStatus
from keelway.core.i18n import _
from keelway.core.pagination import PageQuery
from keelway.organizations.access import Actor
from keelway.reports import theme
from keelway.reports.formats import Text, format_number, format_percentage, format_time, join_text
from keelway.reports.layout import Column, Report, Row
from keelway.reports.parties import add_scope_note, create_voyage_report
from keelway.tally.models import TallyDirection
from keelway.tally.schemas import (
    TallyBookingResponse,
    TallyEntryResponse,
    TallyResponse,
    TallyTotals,
)
from keelway.tally.views import get_tally_response, list_tally_entries
from keelway.voyages.schemas import VoyageResponse
from keelway.voyages.views import get_voyage_response

MAX_LISTED_ENTRY_COUNT = 10_000

TOTAL_COLUMNS = (
    Column(_("Loaded (t)"), 13, "right"),
    Column(_("Discharged (t)"), 14, "right"),
    Column(_("Difference (t)"), 14, "right"),
    Column(_("Pieces loaded"), 14, "right"),
    Column(_("Pieces discharged"), 14, "right"),
)
ENTRY_COLUMNS = (
    Column(_("Port time"), 35),
    Column(_("Hold"), 10),
    Column(_("Booking"), 27),
    Column(_("Tonnes"), 14, "right"),
    Column(_("Pieces"), 14, "right"),
)


def build_tally_report(actor: Actor, voyage_id: str, language: str) -> Report:
    tally = get_tally_response(actor, voyage_id)
    # `model_construct` skips the limit on the page size of API requests.
    query = PageQuery.model_construct(limit=MAX_LISTED_ENTRY_COUNT)
    page = list_tally_entries(actor, voyage_id, query)
    voyage = get_voyage_response(actor, voyage_id)
    report = create_voyage_report(_("Tally report"), voyage, language)
    add_scope_note(report, voyage)
    _add_totals(report, tally)
    if page.next_cursor:
        report.add_notice(
            _(
                "Only the latest {count} entries are listed. The totals include every entry.",
                count=format_number(MAX_LISTED_ENTRY_COUNT),
            )
        )
    _add_entries(report, voyage, tally, page.items[::-1])
    return report


def _add_totals(report: Report, tally: TallyResponse) -> None:
    def list_figures(totals: TallyTotals) -> list[Text]:
        difference_t = totals.discharged_t - totals.loaded_t
        return [
            format_number(totals.loaded_t),
            format_number(totals.discharged_t),
            format_number(difference_t) if tally.has_discharge_ended else "–",
            format_number(totals.loaded_pieces),
            format_number(totals.discharged_pieces),
        ]

    report.add_heading(_("Totals by booking"))
    report.add_table(
        [Column(_("Booking"), 31), *TOTAL_COLUMNS],
        [
            *(
                Row(
                    [join_text(_format_reference(item), item.commodity), *list_figures(item.totals)]
                )
                for item in tally.bookings
            ),
            Row([_("Total"), *list_figures(tally.totals)], theme.STRONG),
        ],
    )
    if references := [booking.reference for booking in tally.bookings if booking.has_discrepancy]:
        report.add_notice(
            _(
                "Discharged and loaded tonnes differ by more than {tolerance} for {references}.",
                tolerance=format_percentage(tally.tolerance_pct),
                references=", ".join(references),
            )
        )
    report.add_heading(_("Totals by hold"))
    report.add_table(
        [Column(_("Hold"), 31), *TOTAL_COLUMNS],
        [Row([str(hold.number), *list_figures(hold.totals)]) for hold in tally.holds],
    )


def _add_entries(
    report: Report,
    voyage: VoyageResponse,
    tally: TallyResponse,
    entries: Sequence[TallyEntryResponse],
) -> None:
    references = {booking.id: _format_reference(booking) for booking in tally.bookings}
    for direction, title, port in (
        (TallyDirection.LOAD, _("Loading"), voyage.load_port_details),
        (TallyDirection.DISCHARGE, _("Discharge"), voyage.discharge_port_details),
    ):
        rows = [
            Row(
                [
                    format_time(entry.at, port.time_zone),
                    str(entry.hold_number),
                    references[entry.booking_id],
                    format_number(entry.tonnes),
                    format_number(entry.pieces) if entry.pieces else "",
                ]
            )
            for entry in entries
            if entry.direction == direction
        ]
        report.add_heading(join_text(title, port.name))
        if rows:
            report.add_table(ENTRY_COLUMNS, rows)
        else:
            report.add_paragraph(_("No entries."), theme.MUTED)


def _format_reference(booking: TallyBookingResponse) -> Text:
    if booking.status == BookingStatus.CANCELLED:
        return _("{reference} (cancelled)", reference=booking.reference)
    return booking.reference
