from apiflask import APIBlueprint
from flask import Response
from sqlalchemy import select

from keelway.back_office import queues
from keelway.back_office.models import Decision
from keelway.back_office.rendering import get_page_query
from keelway.core.errors import NotFoundError
from keelway.core.html_pages import render_page
from keelway.core.pagination import fetch_page
from keelway.wallet.models import TransactionType

blueprint = APIBlueprint("overview", __name__, enable_openapi=False)


@blueprint.get("/")
def show_overview() -> Response:
    statements = {
        "verification": queues.select_pending_submissions(),
        "withdrawals": queues.select_pending_transfers(TransactionType.WITHDRAWAL),
        "top-ups": queues.select_pending_transfers(TransactionType.TOPUP),
        "deposits": queues.select_referred_statements(),
        "organizations": queues.select_organizations_without_admin(),
    }
    counts = {section: queues.count_rows(statement) for section, statement in statements.items()}
    return render_page("back_office/overview.html", counts=counts)


@blueprint.get("/log")
def list_decisions() -> Response:
    rows, next_cursor = fetch_page(select(Decision), get_page_query(), Decision.id)
    decisions = [row.Decision for row in rows]
    return render_page("back_office/log.html", decisions=decisions, next_cursor=next_cursor)


@blueprint.get("/<path:_path>")
def show_not_found(_path: str) -> Response:
    raise NotFoundError
