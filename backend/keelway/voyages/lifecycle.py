"""Changes that other features make to a voyage. The caller holds the voyage's row lock."""

from datetime import datetime
from decimal import Decimal

from keelway.core.clock import get_now
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.core.status_events import EntityType, TransitionTable
from keelway.voyages.listing import sync_voyage_listing
from keelway.voyages.models import UPCOMING_STATUSES, LatestPosition, Voyage, VoyageStatus

VOYAGE_TRANSITIONS = TransitionTable(
    EntityType.VOYAGE,
    {
        VoyageStatus.DRAFT: {VoyageStatus.PUBLISHED, VoyageStatus.CANCELLED},
        VoyageStatus.PUBLISHED: {
            VoyageStatus.CLOSED,
            VoyageStatus.IN_PROGRESS,
            VoyageStatus.CANCELLED,
        },
        VoyageStatus.CLOSED: {
            VoyageStatus.PUBLISHED,
            VoyageStatus.IN_PROGRESS,
            VoyageStatus.CANCELLED,
        },
        VoyageStatus.IN_PROGRESS: {VoyageStatus.COMPLETED},
    },
)


def change_voyage_status(voyage: Voyage, status: VoyageStatus, actor_id: str | None) -> None:
    """Apply one transition or raise a 409. Bookings and cargo orders are the caller's concern."""
    VOYAGE_TRANSITIONS.change_status(voyage, status, actor_id)
    sync_voyage_listing(voyage)


def mark_voyage_sailed(voyage: Voyage, sailed_at: datetime, actor_id: str | None) -> None:
    change_voyage_status(voyage, VoyageStatus.IN_PROGRESS, actor_id)
    voyage.sailed_at = sailed_at


def mark_voyage_completed(voyage: Voyage, actor_id: str | None) -> None:
    change_voyage_status(voyage, VoyageStatus.COMPLETED, actor_id)
    voyage.completed_at = get_now()


def reserve_voyage_tonnage(voyage: Voyage, quantity_t: Decimal) -> None:
    if voyage.status not in UPCOMING_STATUSES:
        raise ConflictError("voyage_unavailable", _("This voyage no longer takes bookings."))
    if quantity_t > voyage.free_t:
        raise ConflictError("capacity_changed", _("Capacity changed"))
    voyage.booked_t += quantity_t
    sync_voyage_listing(voyage)


def release_voyage_tonnage(voyage: Voyage, quantity_t: Decimal) -> None:
    voyage.booked_t -= quantity_t
    sync_voyage_listing(voyage)


def set_latest_position(
    voyage: Voyage, position: LatestPosition, eta_at: datetime | None, remaining_nm: float | None
) -> None:
    """Store `position` as given. The caller decides which report is the newest trusted one."""
    voyage.position_lat = position.lat
    voyage.position_lon = position.lon
    voyage.position_speed_kn = position.speed_kn
    voyage.position_course_deg = position.course_deg
    voyage.position_reported_at = position.reported_at
    voyage.position_source = position.source
    voyage.eta_at = eta_at
    voyage.remaining_nm = remaining_nm
