from collections.abc import Mapping

from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.reports import theme
from keelway.reports.formats import format_number, format_percentage, format_tonnes, join_text
from keelway.reports.layout import Column, Report, Row
from keelway.reports.parties import add_scope_note, create_voyage_report
from keelway.stowage.schemas import StowageHoldResponse, StowageLineResponse, StowageResponse
from keelway.stowage.views import get_stowage_response
from keelway.voyages.views import get_voyage_response

BOOKING_COLUMNS = (
    Column(_("No."), 7),
    Column(_("Booking"), 45),
    Column(_("Booked (t)"), 16, "right"),
    Column(_("Stowed (t)"), 16, "right"),
    Column(_("Not stowed (t)"), 16, "right"),
)
HOLD_COLUMNS = (
    Column(_("Hold"), 9),
    Column(_("Cargo"), 47),
    Column(_("Capacity (t)"), 16, "right"),
    Column(_("Stowed (t)"), 16, "right"),
    Column(_("Filled"), 12, "right"),
)

# The side view of the vessel, bow on the right, in millimetres from the top left of the drawing.
DRAWING_HEIGHT = 58
HULL = [(0, 18), (162, 18), (166, 13), (178, 13), (170, 47), (7, 47), (0, 35)]
KEEL = [(7, 47), (170, 47), (168, 52), (13, 52)]
BRIDGE = [(5, 18.5), (5, 5), (19, 5), (19, 18.5)]
FUNNEL = [(8, 5), (8, 0), (13, 0), (13, 5)]
HOLDS_RIGHT, HOLDS_WIDTH, HOLD_TOP, HOLD_HEIGHT = 162, 139, 20.5, 24.5


def build_stowage_plan(actor: Actor, voyage_id: str, language: str) -> Report:
    stowage = get_stowage_response(actor, voyage_id)
    voyage = get_voyage_response(actor, voyage_id)
    report = create_voyage_report(_("Stowage plan"), voyage, language)
    add_scope_note(report, voyage)
    # The number identifies a booking in a black-and-white print.
    numbers = {booking.id: number for number, booking in enumerate(stowage.bookings, 1)}
    _add_drawing(report, stowage, numbers)
    _add_bookings(report, stowage)
    _add_holds(report, stowage)
    return report


def _add_drawing(report: Report, stowage: StowageResponse, numbers: Mapping[str, int]) -> None:
    report.reserve_height(DRAWING_HEIGHT + 6)
    report.y += 6
    for color, points in (
        (theme.PRIMARY, KEEL),
        (theme.PRIMARY, FUNNEL),
        (theme.INK, HULL),
        (theme.INK, BRIDGE),
    ):
        report.set_fill_color(color)
        report.polygon([(theme.MARGIN + x, report.y + y) for x, y in points], style="F")
    report.fill_rectangle(theme.WHITE, theme.MARGIN + 7, report.y + 7.5, 10, 1.6)

    for index, hold in enumerate(stowage.holds):
        pitch = HOLDS_WIDTH / len(stowage.holds)
        left, width = theme.MARGIN + HOLDS_RIGHT - (index + 1) * pitch, pitch * 0.92
        bottom = report.y + HOLD_TOP + HOLD_HEIGHT
        report.draw_line_of_text(
            str(hold.number), theme.LABEL, left + width / 2, report.y + 12, "center"
        )
        report.fill_rectangle(
            theme.SECONDARY, left + width * 0.1, report.y + 16.4, width * 0.8, 1.6
        )
        report.fill_rectangle(theme.SURFACE, left, report.y + HOLD_TOP, width, HOLD_HEIGHT)
        for line in _list_hold_lines(stowage, hold):
            number = numbers[line.booking_id]
            height = HOLD_HEIGHT * float(line.tonnes / max(hold.capacity_t, hold.stowed_t))
            bottom -= height
            report.fill_rectangle(_get_cargo_color(number), left, bottom, width, height)
            style, label = theme.TextStyle(7, is_bold=True), f"#{number}"
            if height >= style.line_height and report.measure_text(label, style) <= width:
                top = bottom + (height - style.line_height) / 2
                report.draw_line_of_text(label, style, left + width / 2, top, "center")
    report.y += DRAWING_HEIGHT - 4
    report.add_paragraph(_("Hold 1 is at the bow. Not to scale."), theme.FOOTNOTE)


def _add_bookings(report: Report, stowage: StowageResponse) -> None:
    report.add_heading(_("Cargo"))
    if not stowage.bookings:
        report.add_paragraph(_("No cargo is booked."), theme.MUTED)
        return
    rows = [
        Row(
            [
                f"#{number}",
                join_text(booking.reference, booking.commodity),
                *map(format_number, (booking.quantity_t, booking.stowed_t, booking.unstowed_t)),
            ],
            marker_color=_get_cargo_color(number),
        )
        for number, booking in enumerate(stowage.bookings, 1)
    ]
    report.add_table(BOOKING_COLUMNS, rows)


def _add_holds(report: Report, stowage: StowageResponse) -> None:
    bookings = {booking.id: booking for booking in stowage.bookings}

    def build_row(hold: StowageHoldResponse) -> Row:
        parcels = [
            join_text(
                bookings[line.booking_id].reference,
                bookings[line.booking_id].commodity,
                format_tonnes(line.tonnes),
            )
            for line in _list_hold_lines(stowage, hold)
        ]
        return Row(
            [
                str(hold.number),
                join_text(*parcels, separator="\n") if parcels else "–",
                format_number(hold.capacity_t),
                format_number(hold.stowed_t),
                format_percentage(round(hold.stowed_t * 100 / hold.capacity_t, 1)),
            ]
        )

    report.add_heading(_("Holds"))
    report.add_table(HOLD_COLUMNS, map(build_row, stowage.holds))


def _list_hold_lines(
    stowage: StowageResponse, hold: StowageHoldResponse
) -> list[StowageLineResponse]:
    lines = {line.booking_id: line for line in stowage.lines if line.hold_id == hold.id}
    return [lines[booking.id] for booking in stowage.bookings if booking.id in lines]


def _get_cargo_color(booking_number: int) -> str:
    return theme.CARGO_COLORS[(booking_number - 1) % len(theme.CARGO_COLORS)]
