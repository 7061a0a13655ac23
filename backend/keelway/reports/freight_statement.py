from collections.abc import Iterator

from keelway.bookings.labels import ROLE_LABELS
from keelway.bookings.models import BookingRole
from keelway.bookings.views import get_booking_response
from keelway.core.i18n import Message, _
from keelway.organizations.access import Actor
from keelway.reports import theme
from keelway.reports.formats import format_money, format_time, format_tonnes, join_text
from keelway.reports.layout import Column, Report, Row
from keelway.reports.parties import create_booking_report
from keelway.settlement.models import (
    StatementEventKind,
    StatementLaytimeSource,
    StatementStatus,
    StatementTonnesSource,
)
from keelway.settlement.schemas import StatementEventResponse, StatementResponse
from keelway.settlement.views import get_statement_response

STATUS_LABELS = {
    StatementStatus.ISSUED: _("Due"),
    StatementStatus.ACCEPTED: _("Accepted"),
    StatementStatus.DISPUTED: _("Disputed"),
    StatementStatus.REFERRED: _("Referred to Keelway"),
    StatementStatus.PAID: _("Paid"),
}
TONNES_SOURCE_LABELS = {
    StatementTonnesSource.TALLY: _("From the load tally"),
    StatementTonnesSource.BOOKING: _("As booked, no load tally"),
    StatementTonnesSource.CARRIER: _("Stated by the carrier"),
}
LAYTIME_SOURCE_LABELS = {
    StatementLaytimeSource.SOF: _("From the Statement of Facts"),
    StatementLaytimeSource.INCOMPLETE_SOF: _("From an incomplete Statement of Facts"),
    StatementLaytimeSource.NO_TERMS: _("No laytime terms were agreed"),
    StatementLaytimeSource.CARRIER: _("Stated by the carrier"),
}
EVENT_LABELS = {
    StatementEventKind.ISSUED: _("Issued"),
    StatementEventKind.REISSUED: _("Reissued"),
    StatementEventKind.DISPUTED: _("Disputed"),
    StatementEventKind.REFERRED: _("Referred to Keelway"),
    StatementEventKind.DECIDED: _("Deposit decided"),
    StatementEventKind.ACCEPTED: _("Accepted"),
    StatementEventKind.PAID: _("Paid"),
    StatementEventKind.PAID_OUTSIDE: _("Paid outside Keelway"),
    StatementEventKind.DEPOSIT_REFUNDED: _("Deposit returned"),
    StatementEventKind.DEPOSIT_RELEASED: _("Deposit released"),
}


def build_freight_statement(actor: Actor, booking_id: str, language: str) -> Report:
    statement = get_statement_response(actor, booking_id)
    booking = get_booking_response(actor, booking_id)
    report = create_booking_report(_("Freight statement"), booking, language)
    report.add_panel(
        [
            (_("Status"), STATUS_LABELS[statement.status]),
            (_("Revision"), str(statement.revision)),
            (_("Issued"), format_time(statement.issued_at, "UTC")),
        ]
    )
    amount_column = Column(_("Amount ({currency})", currency=statement.currency), 26, "right")
    report.add_heading(_("Calculation"))
    report.add_table(
        [Column(_("Item"), 24), Column(_("Basis"), 50), amount_column], _list_lines(statement)
    )
    report.add_heading(_("History"))
    report.add_table(
        [Column(_("Time"), 28), Column(_("Event"), 46), amount_column],
        [_build_event_row(event, statement.currency) for event in statement.history],
    )
    return report


def _list_lines(statement: StatementResponse) -> Iterator[Row]:
    currency = statement.currency
    freight_basis = join_text(
        _(
            "{tonnes} at {rate} per tonne",
            tonnes=format_tonnes(statement.loaded_t),
            rate=format_money(statement.rate, currency),
        ),
        TONNES_SOURCE_LABELS[statement.tonnes_source],
    )
    laytime_basis = LAYTIME_SOURCE_LABELS[statement.laytime_source]
    lines = [
        (_("Freight"), freight_basis, statement.freight_amount),
        (_("Demurrage"), laytime_basis, statement.demurrage_amount),
        (_("Despatch"), laytime_basis, -statement.despatch_amount),
        (_("Deposit"), _("Paid by the shipper"), -statement.deposit_amount),
    ]
    if statement.deposit_refunded_amount:
        lines.append(
            (_("Deposit"), _("Returned to the shipper"), statement.deposit_refunded_amount)
        )
    if statement.deposit_refundable_amount:
        lines.append(
            (_("Deposit"), _("To return to the shipper"), statement.deposit_refundable_amount)
        )
    for label, basis, amount in lines:
        yield Row(
            [label, basis, format_money(amount, currency)], [theme.BODY, theme.MUTED, theme.BODY]
        )
    total = format_money(statement.payable_amount, currency)
    yield Row([_get_total_label(statement), "", total], theme.TOTAL, theme.SURFACE)


def _get_total_label(statement: StatementResponse) -> Message:
    is_paid = statement.status == StatementStatus.PAID
    match statement.payer:
        case BookingRole.SHIPPER:
            return _("Shipper paid") if is_paid else _("Shipper pays")
        case BookingRole.CARRIER:
            return _("Carrier paid") if is_paid else _("Carrier pays")
        case None:
            return _("Left to pay")


def _build_event_row(event: StatementEventResponse, currency: str) -> Row:
    title = join_text(EVENT_LABELS[event.kind], event.role and ROLE_LABELS[event.role])
    amount = "" if event.amount is None else format_money(event.amount, currency)
    return Row(
        [format_time(event.at, "UTC"), join_text(title, event.remark, separator="\n"), amount]
    )
