"""Reports positions along the planned route of each voyage that has sailed."""

from datetime import datetime, timedelta
from math import atan2, cos, degrees, radians, sin
from uuid import NAMESPACE_URL, uuid5

from dev.demo.context import Demo
from keelway.core.clock import get_now
from keelway.operations.entries import apply_entries
from keelway.planning.voyage_route import get_planned_route
from keelway.sea_routes.geometry import convert_to_degrees, convert_to_vectors, densify_path
from keelway.tracking.schemas import PositionEntryRequest
from keelway.voyages.models import Voyage

SPEED_KN = 12.4
REPORT_INTERVAL = timedelta(hours=12)
# The age of each voyage's newest report. One is stale.
REPORT_AGES = {
    "underway": timedelta(minutes=12),
    "underway_heron": timedelta(hours=7),
    "completed": timedelta(),
    "completed_selat": timedelta(),
    "completed_referred": timedelta(),
}


def seed_tracks(demo: Demo) -> None:
    for key, age in REPORT_AGES.items():
        voyage = demo.voyages[key]
        carrier = demo.get_admin(voyage.org_id)
        apply_entries(carrier, voyage.id, _build_reports(key, voyage, get_now() - age), "en")


def _build_reports(key: str, voyage: Voyage, newest_at: datetime) -> list[PositionEntryRequest]:
    assert voyage.sailed_at, f"voyage {key} has not sailed"
    # With points 1 nm apart, an index is a distance.
    points, _ = densify_path(convert_to_vectors(get_planned_route(voyage).waypoints), 1)
    lats, lons = convert_to_degrees(points)
    newest_at = min(newest_at, voyage.sailed_at + timedelta(hours=(len(points) - 3) / SPEED_KN))
    reports = []
    for report_index in range((newest_at - voyage.sailed_at) // REPORT_INTERVAL + 1):
        reported_at = newest_at - report_index * REPORT_INTERVAL
        index = int((reported_at - voyage.sailed_at) / timedelta(hours=1) * SPEED_KN)
        eastward_deg = (lons[index + 1] - lons[index]) * cos(radians(lats[index]))
        reports.append(
            PositionEntryRequest(
                id=str(uuid5(NAMESPACE_URL, f"{key}/position/{report_index}")),
                kind="position",
                lat=lats[index],
                lon=lons[index],
                speed_kn=round(SPEED_KN + 0.4 * sin(report_index), 1),
                course_deg=round(degrees(atan2(eastward_deg, lats[index + 1] - lats[index]))) % 360,
                reported_at=reported_at,
            )
        )
    return reports
