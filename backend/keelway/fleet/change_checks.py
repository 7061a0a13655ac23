"""Lets features whose records depend on a vessel refuse a change that would invalidate them."""

from collections.abc import Callable

from keelway.fleet.models import Vessel

VesselCheck = Callable[[Vessel], None]

_checks: list[VesselCheck] = []


def register_vessel_check(check: VesselCheck) -> VesselCheck:
    """Call `check` with the locked vessel after each edit or archival. It raises to refuse."""
    _checks.append(check)
    return check


def run_vessel_checks(vessel: Vessel) -> None:
    for check in _checks:
        check(vessel)
