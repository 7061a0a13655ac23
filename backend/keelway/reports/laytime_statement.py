from keelway.bookings.views import get_booking_response
from keelway.core.errors import ConflictError
from keelway.core.i18n import Message, _
from keelway.laytime.calculator import LaytimeStatus
from keelway.laytime.periods import LaytimeReason
from keelway.laytime.schemas import (
    LaytimeBalance,
    LaytimePeriodResponse,
    LaytimePortCallResponse,
    LaytimeResponse,
)
from keelway.laytime.views import get_laytime_response
from keelway.organizations.access import Actor
from keelway.reports import theme
from keelway.reports.formats import (
    format_duration,
    format_money,
    format_percentage,
    format_port,
    format_time,
    format_tonnes,
    join_text,
)
from keelway.reports.labels import EVENT_LABELS, PORT_CALL_LABELS, STOPPAGE_LABELS
from keelway.reports.layout import Column, Report, Row
from keelway.reports.laytime_terms import add_laytime_terms
from keelway.reports.parties import create_booking_report

REASON_LABELS = {
    LaytimeReason.NOTICE_TIME: _("Notice time after NOR"),
    LaytimeReason.BEFORE_LAYCAN: _("Waiting for the laycan"),
    LaytimeReason.LAYTIME: _("Laytime"),
    LaytimeReason.EXCEPTED_WINDOW: _("Weekly excepted period"),
    LaytimeReason.HOLIDAY: _("Holiday"),
    LaytimeReason.EXCEPTED_TIME_USED: _("Worked in excepted time"),
    LaytimeReason.DEMURRAGE: _("On demurrage"),
    **{LaytimeReason(reason): label for reason, label in STOPPAGE_LABELS.items()},
}
PERIOD_COLUMNS = (
    Column(_("From and to (port time)"), 35),
    Column(_("Period"), 31),
    Column(_("Counts"), 12, "right"),
    Column(_("Time counted"), 22, "right"),
)


def build_laytime_statement(actor: Actor, booking_id: str, language: str) -> Report:
    laytime = get_laytime_response(actor, booking_id)
    if laytime.terms is None or not laytime.port_calls:
        message = _("Laytime is counted only for a confirmed booking with laytime terms.")
        raise ConflictError("no_laytime", message)
    booking = get_booking_response(actor, booking_id)
    report = create_booking_report(_("Laytime statement"), booking, language)
    _add_result(report, laytime)
    if laytime.terms.is_reversible:
        report.add_heading(_("Both ports"))
        _add_balance(report, laytime.port_calls[-1].balance)
    for call in laytime.port_calls:
        report.add_heading(join_text(PORT_CALL_LABELS[call.port_call], format_port(call.port)))
        if not laytime.terms.is_reversible:
            _add_balance(report, call.balance)
        _add_periods(report, call)
    add_laytime_terms(report, laytime.terms, laytime.currency)
    return report


def _add_result(report: Report, laytime: LaytimeResponse) -> None:
    if not laytime.is_final:
        time = format_time(laytime.calculated_at, "UTC")
        report.add_notice(
            _("Provisional, as of {time}. These figures can still change.", time=time)
        )
    currency = laytime.currency
    report.add_heading(_("Result ({currency})", currency=currency))
    share = join_text(format_tonnes(laytime.quantity_t), format_percentage(laytime.share_pct))
    report.add_panel(
        [
            (_("Demurrage, due to the carrier"), format_money(laytime.demurrage_amount, currency)),
            (_("Despatch, due to the shipper"), format_money(laytime.despatch_amount, currency)),
            (_("Share of the vessel’s cargo"), share),
        ]
    )
    report.add_paragraph(
        _("Times are the vessel’s. Amounts are this booking’s share."), theme.FOOTNOTE
    )


def _add_balance(report: Report, balance: LaytimeBalance) -> None:
    if balance.demurrage_seconds:
        label, seconds = _("On demurrage"), balance.demurrage_seconds
    elif balance.despatch_seconds:
        label, seconds = _("Time saved"), balance.despatch_seconds
    else:
        label, seconds = _("Left"), balance.remaining_seconds
    report.add_panel(
        [
            (_("Allowed"), format_duration(balance.allowed_seconds)),
            (_("Used"), format_duration(balance.used_seconds)),
            (label, format_duration(seconds)),
        ]
    )


def _add_periods(report: Report, call: LaytimePortCallResponse) -> None:
    time_zone = call.port.time_zone
    if call.missing_events:
        events = join_text(*(EVENT_LABELS[event] for event in call.missing_events), separator=", ")
        report.add_notice(_("Missing from the Statement of Facts: {events}.", events=events))
    if call.status == LaytimeStatus.TOO_LONG:
        report.add_notice(_("This port call lasts more than 5 years. Its dates need correcting."))
    if call.commences_at:
        time = format_time(call.commences_at, time_zone)
        report.add_paragraph(_("Start of laytime: {time}", time=time))
    if not call.periods:
        report.add_paragraph(_("No time is counted at this port."), theme.MUTED)
        return
    total = Row([_("Total"), "", "", format_duration(call.used_seconds)], theme.STRONG)
    report.add_table(
        PERIOD_COLUMNS, [*(_build_row(item, time_zone) for item in call.periods), total]
    )


def _build_row(period: LaytimePeriodResponse, time_zone: str) -> Row:
    times = (format_time(instant, time_zone) for instant in (period.starts_at, period.ends_at))
    cells = [
        join_text(*times, separator="\n"),
        _describe_period(period),
        format_percentage(period.counted_pct),
        format_duration(period.counted_seconds),
    ]
    return Row(cells, theme.BODY if period.counted_seconds else theme.MUTED)


def _describe_period(period: LaytimePeriodResponse) -> Message:
    label = REASON_LABELS[period.reason]
    if period.is_on_demurrage and period.reason != LaytimeReason.DEMURRAGE:
        return join_text(label, _("On demurrage"))
    return label
