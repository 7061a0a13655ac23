from collections.abc import Sequence

from keelway.core.i18n import Message, _
from keelway.organizations.access import Actor
from keelway.reports import theme
from keelway.reports.formats import format_port, format_time, join_text
from keelway.reports.labels import EVENT_LABELS, PORT_CALL_LABELS, STOPPAGE_LABELS
from keelway.reports.layout import Column, Report, Row
from keelway.reports.parties import create_voyage_report
from keelway.sof.models import PortCall
from keelway.sof.schemas import SofEntryResponse, SofPortCallResponse, SofSignOffResponse
from keelway.sof.views import get_sof_response
from keelway.voyages.views import get_voyage_response

COLUMNS = (Column(_("Port time"), 35), Column(_("Event"), 25), Column(_("Remark"), 40))
SIGNATURE_WIDTH, SIGNATURE_HEIGHT = 60.0, 20.0


def build_statement_of_facts(actor: Actor, voyage_id: str, language: str) -> Report:
    sof = get_sof_response(actor, voyage_id)
    voyage = get_voyage_response(actor, voyage_id)
    report = create_voyage_report(_("Statement of Facts"), voyage, language)
    for port_call, port, statement in (
        (PortCall.LOAD, voyage.load_port_details, sof.load),
        (PortCall.DISCHARGE, voyage.discharge_port_details, sof.discharge),
    ):
        report.add_heading(join_text(PORT_CALL_LABELS[port_call], format_port(port)))
        _add_port_call(report, statement, port.time_zone)
    return report


def _add_port_call(report: Report, statement: SofPortCallResponse, time_zone: str) -> None:
    """Print what was signed above the signature, and later corrections below it."""
    if not statement.entries:
        report.add_paragraph(_("No events are recorded at this port."), theme.MUTED)
        return
    originals = [entry for entry in statement.entries if not entry.is_correction]
    corrections = [entry for entry in statement.entries if entry.is_correction]
    report.add_table(COLUMNS, [_build_row(entry, time_zone) for entry in originals])
    if statement.sign_off is None:
        report.add_notice(_("Not signed off. These events can still change."))
        return
    _add_sign_off(report, statement.sign_off, time_zone)
    if corrections:
        report.add_heading(_("Corrections after sign-off"))
        report.add_paragraph(_("The signature does not cover these corrections."), theme.MUTED)
        report.add_table(COLUMNS, [_build_row(entry, time_zone) for entry in corrections])


def _build_row(entry: SofEntryResponse, time_zone: str) -> Row:
    event = STOPPAGE_LABELS[entry.reason] if entry.reason else EVENT_LABELS[entry.type]
    style = theme.STRUCK if entry.is_replaced or entry.is_void else theme.BODY
    remark = join_text(_get_revision_label(entry), entry.remark)
    return Row([format_time(entry.at, time_zone), event, remark], [style, style, theme.BODY])


def _get_revision_label(entry: SofEntryResponse) -> Message | None:
    if entry.is_void:
        return _("Withdrawn")
    if entry.is_replaced:
        return _("Superseded by a correction")
    if entry.is_correction:
        return _("Corrected") if entry.replaces_id else _("Added")
    return None


def _add_sign_off(report: Report, sign_off: SofSignOffResponse, time_zone: str) -> None:
    report.reserve_height(SIGNATURE_HEIGHT + 24)
    report.y += 4
    _draw_signature(report, sign_off.signature)
    report.y += SIGNATURE_HEIGHT + 2
    report.fill_rectangle(theme.SECONDARY, theme.MARGIN, report.y, SIGNATURE_WIDTH + 10, 0.2)
    report.y += 1.5
    report.add_paragraph(
        _("Signed for the carrier by {name}", name=sign_off.signer_name), theme.STRONG
    )
    report.add_paragraph(format_time(sign_off.signed_at, time_zone), theme.MUTED)


def _draw_signature(report: Report, strokes: Sequence[Sequence[Sequence[int]]]) -> None:
    x_values, y_values = zip(*(point for stroke in strokes for point in stroke), strict=True)
    min_x, min_y = min(x_values), min(y_values)
    width, height = max(max(x_values) - min_x, 1), max(max(y_values) - min_y, 1)
    scale = min(SIGNATURE_WIDTH / width, SIGNATURE_HEIGHT / height)
    left, top = theme.MARGIN + 2, report.y + SIGNATURE_HEIGHT - height * scale
    with report.local_context(
        draw_color=theme.INK, line_width=0.45, stroke_cap_style="round", stroke_join_style="round"
    ):
        for stroke in strokes:
            points = [(left + (x - min_x) * scale, top + (y - min_y) * scale) for x, y in stroke]
            # The repeated point makes a stroke of one point visible as a dot.
            report.polyline([points[0], *points])
