import io
from typing import Any

from apiflask import APIBlueprint
from flask import Response, send_file

from keelway.core.i18n import get_request_language
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.reports.booking_confirmation import build_booking_confirmation
from keelway.reports.freight_statement import build_freight_statement
from keelway.reports.layout import Report
from keelway.reports.laytime_statement import build_laytime_statement
from keelway.reports.statement_of_facts import build_statement_of_facts
from keelway.reports.stowage_plan import build_stowage_plan
from keelway.reports.tally_report import build_tally_report

blueprint = APIBlueprint("reports", __name__)

PDF_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {
        "description": "A PDF file in the language of `Accept-Language`",
        "content": {"application/pdf": {"schema": {"type": "string", "format": "binary"}}},
    }
}


@blueprint.get("/bookings/<booking_id>/confirmation.pdf")
@require_permission(Permission.READ)
@blueprint.doc(responses=PDF_RESPONSES)
def download_booking_confirmation(actor: Actor, booking_id: str) -> Response:
    report = build_booking_confirmation(actor, booking_id, get_request_language())
    return _build_pdf_response(report, "booking-confirmation.pdf")


@blueprint.get("/bookings/<booking_id>/laytime.pdf")
@require_permission(Permission.READ)
@blueprint.doc(responses=PDF_RESPONSES)
def download_laytime_statement(actor: Actor, booking_id: str) -> Response:
    report = build_laytime_statement(actor, booking_id, get_request_language())
    return _build_pdf_response(report, "laytime-statement.pdf")


@blueprint.get("/bookings/<booking_id>/freight-statement.pdf")
@require_permission(Permission.READ)
@blueprint.doc(responses=PDF_RESPONSES)
def download_freight_statement(actor: Actor, booking_id: str) -> Response:
    report = build_freight_statement(actor, booking_id, get_request_language())
    return _build_pdf_response(report, "freight-statement.pdf")


@blueprint.get("/voyages/<voyage_id>/sof.pdf")
@require_permission(Permission.READ)
@blueprint.doc(responses=PDF_RESPONSES)
def download_statement_of_facts(actor: Actor, voyage_id: str) -> Response:
    report = build_statement_of_facts(actor, voyage_id, get_request_language())
    return _build_pdf_response(report, "statement-of-facts.pdf")


@blueprint.get("/voyages/<voyage_id>/tally.pdf")
@require_permission(Permission.READ)
@blueprint.doc(responses=PDF_RESPONSES)
def download_tally_report(actor: Actor, voyage_id: str) -> Response:
    report = build_tally_report(actor, voyage_id, get_request_language())
    return _build_pdf_response(report, "tally-report.pdf")


@blueprint.get("/voyages/<voyage_id>/stowage.pdf")
@require_permission(Permission.READ)
@blueprint.doc(responses=PDF_RESPONSES)
def download_stowage_plan(actor: Actor, voyage_id: str) -> Response:
    report = build_stowage_plan(actor, voyage_id, get_request_language())
    return _build_pdf_response(report, "stowage-plan.pdf")


def _build_pdf_response(report: Report, file_name: str) -> Response:
    content = io.BytesIO(report.output())
    return send_file(content, "application/pdf", as_attachment=True, download_name=file_name)
