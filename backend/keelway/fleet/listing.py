from keelway.fleet.models import Vessel
from keelway.market import listings


def build_listed_vessel(vessel: Vessel) -> listings.ListedVessel:
    return listings.ListedVessel(
        id=vessel.id, org_id=vessel.org_id, name=vessel.name, type=vessel.type, dwt=vessel.dwt
    )


def write_listing(vessel: Vessel) -> None:
    """Make the Market's rows for `vessel` and its voyages match the locked `vessel`."""
    listed_vessel = build_listed_vessel(vessel)
    listings.sync_vessel_particulars(listed_vessel)
    if not vessel.listed:
        listings.remove_listing(vessel.id)
        return
    windows = [
        listings.ListedWindow(
            open_port=window.open_port, from_date=window.from_date, to_date=window.to_date
        )
        for window in vessel.availability
    ]
    listings.sync_vessel(listed_vessel, windows)
