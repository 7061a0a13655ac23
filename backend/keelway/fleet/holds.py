from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import bindparam, select
from sqlalchemy.exc import IntegrityError

from keelway.core.database import AnyRow, db, fetch_rows
from keelway.core.errors import ConflictError, FieldError
from keelway.core.i18n import _
from keelway.fleet.models import Hold, Vessel
from keelway.fleet.schemas import HoldRequest

_HOLDS_STATEMENT = (
    select(Hold.id, Hold.number, Hold.capacity_t)
    .filter_by(vessel_id=bindparam("vessel_id"))
    .order_by(Hold.number)
)


def list_hold_rows(vessel_id: str) -> Sequence[AnyRow]:
    """Return each hold's `id`, `number` and `capacity_t`, without loading the vessel."""
    return fetch_rows(_HOLDS_STATEMENT, vessel_id=vessel_id)


def resolve_holds(holds: Sequence[HoldRequest], dwt: Decimal) -> Sequence[HoldRequest]:
    """Validate `holds` against `dwt`. An empty list becomes one hold of the whole deadweight."""
    numbers = [hold.number for hold in holds]
    for index, number in enumerate(numbers):
        if number in numbers[:index]:
            message = _("Hold {number} appears twice.", number=number)
            raise FieldError(f"holds.{index}.number", message)
    total_t = sum((hold.capacity_t for hold in holds), Decimal())
    if total_t > dwt:
        message = _(
            "The holds add up to {total} t, more than the deadweight of {dwt} t.",
            total=total_t,
            dwt=dwt,
        )
        raise FieldError("holds", message)
    return holds or [HoldRequest(number=1, capacity_t=dwt)]


def get_custom_holds(vessel: Vessel) -> list[HoldRequest]:
    """Return the vessel's holds, or an empty list if it has only the default hold."""
    if [(hold.number, hold.capacity_t) for hold in vessel.holds] == [(1, vessel.dwt)]:
        return []
    return [HoldRequest(number=hold.number, capacity_t=hold.capacity_t) for hold in vessel.holds]


def replace_holds(vessel: Vessel, holds: Sequence[HoldRequest]) -> None:
    """Match the holds of a stored vessel by number, so that their ids do not change."""
    capacities = {hold.number: hold.capacity_t for hold in holds}
    for hold in list(vessel.holds):
        if hold.number in capacities:
            hold.capacity_t = capacities.pop(hold.number)
        else:
            _remove_hold(vessel, hold)
    vessel.holds.extend(
        Hold(number=number, capacity_t=capacity_t) for number, capacity_t in capacities.items()
    )


def _remove_hold(vessel: Vessel, hold: Hold) -> None:
    message = _(
        "Hold {number} has stowage or tally records, so it can’t be removed.", number=hold.number
    )
    db.session.flush()
    vessel.holds.remove(hold)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ConflictError("hold_in_use", message, {"holds": message}) from error
