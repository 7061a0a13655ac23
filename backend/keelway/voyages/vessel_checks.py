from sqlalchemy import bindparam, func, select

from keelway.core.database import db
from keelway.core.errors import ConflictError, FieldError
from keelway.core.i18n import _
from keelway.fleet.change_checks import register_vessel_check
from keelway.fleet.models import Vessel
from keelway.voyages.models import ACTIVE_STATUSES, Voyage

_CAPACITY_STATEMENT = select(func.max(Voyage.capacity_t)).where(
    Voyage.vessel_id == bindparam("vessel_id"), Voyage.status.in_(ACTIVE_STATUSES)
)


@register_vessel_check
def check_vessel_suits_voyages(vessel: Vessel) -> None:
    """Refuse a change that an active voyage contradicts. A draft is checked when published."""
    capacity_t = db.session.scalar(_CAPACITY_STATEMENT, {"vessel_id": vessel.id})
    if capacity_t is None:
        return
    if vessel.is_archived:
        raise ConflictError("vessel_in_use", _("Complete or cancel this vessel’s voyages first."))
    if vessel.dwt < capacity_t:
        raise FieldError(
            "dwt", _("A voyage of this vessel offers {capacity} t.", capacity=capacity_t)
        )
