from collections.abc import Iterator

from keelway.bookings.labels import STATUS_LABELS
from keelway.bookings.models import BookingStatus
from keelway.bookings.schemas import BookingResponse
from keelway.bookings.views import get_booking_response
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.reports import theme
from keelway.reports.formats import format_money, format_percentage, format_time, format_tonnes
from keelway.reports.layout import Column, Fact, Report, Row
from keelway.reports.laytime_terms import add_laytime_terms
from keelway.reports.parties import create_booking_report


def build_booking_confirmation(actor: Actor, booking_id: str, language: str) -> Report:
    booking = get_booking_response(actor, booking_id)
    if booking.confirmed_at is None:
        raise ConflictError("not_confirmed", _("The carrier hasn’t confirmed this booking."))
    report = create_booking_report(_("Booking confirmation"), booking, language)
    if booking.status == BookingStatus.CANCELLED:
        report.add_notice(_("This booking was cancelled. This confirmation is no longer valid."))
    _add_freight(report, booking)
    if booking.laytime_terms:
        add_laytime_terms(report, booking.laytime_terms, booking.currency)
    if booking.other_terms:
        report.add_heading(_("Other terms"))
        report.add_paragraph(booking.other_terms)
    report.add_heading(_("Timeline"))
    report.add_facts(_list_timeline(booking))
    return report


def _add_freight(report: Report, booking: BookingResponse) -> None:
    currency = booking.currency
    basis = _(
        "{tonnes} at {rate} per tonne",
        tonnes=format_tonnes(booking.quantity_t),
        rate=format_money(booking.rate, currency),
    )
    deposit = _("Deposit ({share})", share=format_percentage(booking.deposit_pct))
    balance_amount = booking.freight_amount - booking.deposit_amount
    report.add_heading(_("Freight"))
    report.add_table(
        [Column(_("Item"), 70), Column(_("Amount ({currency})", currency=currency), 30, "right")],
        [
            Row([basis, format_money(booking.freight_amount, currency)], theme.STRONG),
            Row([deposit, format_money(booking.deposit_amount, currency)]),
            Row([_("Balance on delivery"), format_money(balance_amount, currency)]),
        ],
    )
    report.y += 2
    report.add_paragraph(
        _("The freight statement settles the tonnes loaded, and any demurrage or despatch."),
        theme.FOOTNOTE,
    )


def _list_timeline(booking: BookingResponse) -> Iterator[Fact]:
    for event in booking.timeline:
        yield STATUS_LABELS[event.status], format_time(event.at, "UTC")
    if booking.status == BookingStatus.CONFIRMED and booking.deposit_due_at:
        yield _("Deposit due by"), format_time(booking.deposit_due_at, "UTC")
