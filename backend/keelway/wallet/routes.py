from apiflask import APIBlueprint
from flask import Response

from keelway.core.csv_files import CSV_RESPONSES, build_csv_response
from keelway.core.idempotency import accept_idempotency_key
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.wallet import top_ups, transactions, wallets, withdrawals
from keelway.wallet.overview import get_wallet_overview
from keelway.wallet.schemas import (
    DefaultWalletRequest,
    HeldDepositPage,
    HeldDepositQuery,
    StatementQuery,
    TopUpRequest,
    TransactionPage,
    TransactionQuery,
    TransactionResponse,
    WalletPage,
    WithdrawalRequest,
)
from keelway.wallet.statements import COLUMN_TITLES, build_statement

blueprint = APIBlueprint("wallet", __name__)


@blueprint.get("/wallets")
@require_permission(Permission.READ)
@blueprint.output(WalletPage)
def list_wallets(actor: Actor) -> WalletPage:
    return get_wallet_overview(actor)


@blueprint.put("/wallets/default")
@require_permission(Permission.ADMINISTER)
@blueprint.input(DefaultWalletRequest, arg_name="body")
@blueprint.output(WalletPage)
def set_default_wallet(actor: Actor, body: DefaultWalletRequest) -> WalletPage:
    wallets.set_default_currency(actor.org_id, body.currency)
    return get_wallet_overview(actor)


@blueprint.get("/wallets/<wallet_id>/statement")
@require_permission(Permission.READ)
@blueprint.input(StatementQuery, "query", arg_name="query")
@blueprint.doc(responses=CSV_RESPONSES)
def download_wallet_statement(actor: Actor, wallet_id: str, query: StatementQuery) -> Response:
    statement = build_statement(actor.org_id, wallet_id, query)
    return build_csv_response(statement.file_name, COLUMN_TITLES, statement.rows)


@blueprint.get("/deposits")
@require_permission(Permission.READ)
@blueprint.input(HeldDepositQuery, "query", arg_name="query")
@blueprint.output(HeldDepositPage)
def list_held_deposits(actor: Actor, query: HeldDepositQuery) -> HeldDepositPage:
    return wallets.list_held_deposits(actor.org_id, query)


@blueprint.get("/transactions")
@require_permission(Permission.READ)
@blueprint.input(TransactionQuery, "query", arg_name="query")
@blueprint.output(TransactionPage)
def list_transactions(actor: Actor, query: TransactionQuery) -> TransactionPage:
    return transactions.list_transactions(actor.org_id, query)


@blueprint.get("/transactions/<transaction_id>")
@require_permission(Permission.READ)
@blueprint.output(TransactionResponse)
def get_transaction(actor: Actor, transaction_id: str) -> TransactionResponse:
    return transactions.get_transaction(actor, transaction_id)


@blueprint.post("/top-ups")
@require_permission(Permission.PAY)
@accept_idempotency_key
@blueprint.input(TopUpRequest, arg_name="body")
@blueprint.output(TransactionResponse, 201)
def create_top_up(actor: Actor, body: TopUpRequest) -> TransactionResponse:
    return transactions.build_transaction_response(actor, top_ups.create_top_up(actor, body))


@blueprint.post("/withdrawals")
@require_permission(Permission.PAY)
@accept_idempotency_key
@blueprint.input(WithdrawalRequest, arg_name="body")
@blueprint.output(TransactionResponse, 201)
def request_withdrawal(actor: Actor, body: WithdrawalRequest) -> TransactionResponse:
    withdrawal = withdrawals.request_withdrawal(actor, body)
    return transactions.build_transaction_response(actor, withdrawal)
