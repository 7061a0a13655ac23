from apiflask import APIBlueprint

from keelway.core.idempotency import accept_idempotency_key
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.settlement import disputes, issuing, payment
from keelway.settlement.schemas import (
    StatementActionRequest,
    StatementAmendmentRequest,
    StatementFigures,
    StatementFiguresQuery,
    StatementRemarkRequest,
    StatementResponse,
)
from keelway.settlement.views import get_statement_response

blueprint = APIBlueprint("settlement", __name__)

STATEMENT_PATH = "/bookings/<booking_id>/freight-statement"


@blueprint.get(STATEMENT_PATH)
@require_permission(Permission.READ)
@blueprint.output(StatementResponse)
def get_freight_statement(actor: Actor, booking_id: str) -> StatementResponse:
    return get_statement_response(actor, booking_id)


@blueprint.get(f"{STATEMENT_PATH}/recalculation")
@require_permission(Permission.TRADE)
@blueprint.input(StatementFiguresQuery, "query", arg_name="query")
@blueprint.output(StatementFigures)
def recalculate_statement(
    actor: Actor, booking_id: str, query: StatementFiguresQuery
) -> StatementFigures:
    """Calculate the figures from the current tally and SOF, without storing them."""
    return issuing.recalculate_figures(actor, booking_id, query.loaded_t)


@blueprint.post(f"{STATEMENT_PATH}/reissue")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(StatementAmendmentRequest, arg_name="body")
@blueprint.output(StatementResponse)
def reissue_statement(
    actor: Actor, booking_id: str, body: StatementAmendmentRequest
) -> StatementResponse:
    issuing.reissue_statement(actor, booking_id, body)
    return get_statement_response(actor, booking_id)


@blueprint.post(f"{STATEMENT_PATH}/pay")
@require_permission(Permission.PAY)
@accept_idempotency_key
@blueprint.input(StatementActionRequest, arg_name="body")
@blueprint.output(StatementResponse)
def pay_statement(actor: Actor, booking_id: str, body: StatementActionRequest) -> StatementResponse:
    payment.pay_statement(actor, booking_id, body.revision)
    return get_statement_response(actor, booking_id)


@blueprint.post(f"{STATEMENT_PATH}/accept")
@require_permission(Permission.PAY)
@accept_idempotency_key
@blueprint.input(StatementActionRequest, arg_name="body")
@blueprint.output(StatementResponse)
def accept_statement(
    actor: Actor, booking_id: str, body: StatementActionRequest
) -> StatementResponse:
    payment.accept_statement(actor, booking_id, body.revision)
    return get_statement_response(actor, booking_id)


@blueprint.post(f"{STATEMENT_PATH}/record-payment")
@require_permission(Permission.PAY)
@accept_idempotency_key
@blueprint.input(StatementActionRequest, arg_name="body")
@blueprint.output(StatementResponse)
def record_outside_payment(
    actor: Actor, booking_id: str, body: StatementActionRequest
) -> StatementResponse:
    payment.record_outside_payment(actor, booking_id, body.revision)
    return get_statement_response(actor, booking_id)


@blueprint.post(f"{STATEMENT_PATH}/dispute")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(StatementRemarkRequest, arg_name="body")
@blueprint.output(StatementResponse)
def dispute_statement(
    actor: Actor, booking_id: str, body: StatementRemarkRequest
) -> StatementResponse:
    disputes.dispute_statement(actor, booking_id, body.revision, body.remark)
    return get_statement_response(actor, booking_id)


@blueprint.post(f"{STATEMENT_PATH}/refer")
@require_permission(Permission.TRADE)
@accept_idempotency_key
@blueprint.input(StatementRemarkRequest, arg_name="body")
@blueprint.output(StatementResponse)
def refer_dispute(actor: Actor, booking_id: str, body: StatementRemarkRequest) -> StatementResponse:
    disputes.refer_dispute(actor, booking_id, body.revision, body.remark)
    return get_statement_response(actor, booking_id)
