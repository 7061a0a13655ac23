from sqlalchemy import bindparam, select

from keelway.core.pagination import PagedStatement, PageQuery
from keelway.tracking.models import PositionReport
from keelway.tracking.schemas import PositionReportPage, PositionReportResponse
from keelway.voyages.models import Voyage

_LIST_STATEMENT = PagedStatement(
    select(*(getattr(PositionReport, name) for name in PositionReportResponse.model_fields)).where(
        PositionReport.voyage_id == bindparam("voyage_id")
    ),
    PositionReport.reported_at,
    PositionReport.id,
)


def list_positions(voyage: Voyage, query: PageQuery) -> PositionReportPage:
    """List every report, flagged ones too, newest first."""
    rows, next_cursor = _LIST_STATEMENT.fetch_page(query, voyage_id=voyage.id)
    items = [PositionReportResponse.model_validate(row._asdict()) for row in rows]
    return PositionReportPage(items=items, next_cursor=next_cursor)
