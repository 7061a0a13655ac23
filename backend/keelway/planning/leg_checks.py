"""Checks that a plan's legs are one continuous route between the voyage's ports."""

from collections.abc import Sequence
from itertools import pairwise

from keelway.core.errors import ConflictError, FieldError
from keelway.core.i18n import _
from keelway.planning.schemas import PlanLegRequest
from keelway.ports.catalog import get_port
from keelway.ports.distance import calculate_great_circle_nm, calculate_path_nm
from keelway.voyages.models import Voyage

PORT_TOLERANCE_NM = 1
# No single great circle joins antipodal points, which are 10,807 nm apart.
MAX_SEGMENT_NM = 10_000
# Bounds the work of locating a position along the route.
MAX_ROUTE_NM = 50_000


def check_legs(voyage: Voyage, legs: Sequence[PlanLegRequest]) -> None:
    if (legs[0].from_port, legs[-1].to_port) != (voyage.load_port, voyage.discharge_port):
        raise ConflictError(
            "plan_ports_differ",
            _(
                "This voyage now runs from {load} to {discharge}. Open its plan again.",
                load=voyage.load_port_details.name,
                discharge=voyage.discharge_port_details.name,
            ),
        )
    for index, (previous, leg) in enumerate(pairwise(legs), start=1):
        if leg.from_port != previous.to_port:
            message = _("Each leg must start where the one before it ends.")
            raise FieldError(f"legs.{index}.fromPort", message)
    for index, leg in enumerate(legs):
        _check_waypoints(leg, f"legs.{index}.waypoints")
    if sum(calculate_path_nm(leg.waypoints) for leg in legs) > MAX_ROUTE_NM:
        raise FieldError("legs", _("A plan can be at most {limit} nm long.", limit=MAX_ROUTE_NM))


def _check_waypoints(leg: PlanLegRequest, field: str) -> None:
    for code, waypoint in ((leg.from_port, leg.waypoints[0]), (leg.to_port, leg.waypoints[-1])):
        if calculate_great_circle_nm(get_port(code).position, waypoint) > PORT_TOLERANCE_NM:
            raise FieldError(field, _("The first and last waypoints must be the leg’s ports."))
    if any(calculate_great_circle_nm(*ends) > MAX_SEGMENT_NM for ends in pairwise(leg.waypoints)):
        raise FieldError(
            field, _("Waypoints can be at most {limit} nm apart.", limit=MAX_SEGMENT_NM)
        )
