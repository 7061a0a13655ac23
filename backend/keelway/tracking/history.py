from sqlalchemy import bindparam, select

from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.organizations.access import Actor
from keelway.tracking.models import TIME_INDEX_HINT, PositionReport
from keelway.tracking.schemas import PositionReportPage, PositionReportResponse
from keelway.voyages.access import get_followed_carrier_id

_LIST_STATEMENT = PagedStatement(
    select(build_model_column(PositionReportResponse, PositionReport))
    .with_hint(PositionReport, TIME_INDEX_HINT)
    .where(PositionReport.voyage_id == bindparam("voyage_id")),
    PositionReport.reported_at,
    PositionReport.id,
)


def list_positions(actor: Actor, voyage_id: str, query: PageQuery) -> PositionReportPage:
    """List every report, flagged ones too, newest first."""
    get_followed_carrier_id(actor, voyage_id)
    rows, next_cursor = _LIST_STATEMENT.fetch_page(query, voyage_id=voyage_id)
    items = [row[0] for row in rows]
    return PositionReportPage(items=items, next_cursor=next_cursor)
