from sqlalchemy import select

from keelway.core.pagination import PageQuery, fetch_page
from keelway.tracking.models import PositionReport
from keelway.tracking.schemas import PositionReportPage, PositionReportResponse
from keelway.voyages.models import Voyage


def list_positions(voyage: Voyage, query: PageQuery) -> PositionReportPage:
    """List every report, flagged ones too, newest first."""
    statement = select(PositionReport).filter_by(voyage_id=voyage.id)
    rows, next_cursor = fetch_page(statement, query, PositionReport.reported_at, PositionReport.id)
    items = [PositionReportResponse.model_validate(row[0]) for row in rows]
    return PositionReportPage(items=items, next_cursor=next_cursor)
