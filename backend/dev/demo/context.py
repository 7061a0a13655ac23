from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import datetime, timedelta

from dev.clock import clock
from keelway.bookings.models import Booking
from keelway.cargo.models import CargoOrder
from keelway.core.database import db
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.sof.models import PortCall
from keelway.voyages.models import Voyage


@dataclass
class Demo:
    """What earlier demo steps created, by key."""

    admins: dict[str, Actor] = field(default_factory=dict)
    vessels: dict[str, Vessel] = field(default_factory=dict)
    # These use the keys of `trades.TRADES`.
    voyages: dict[str, Voyage] = field(default_factory=dict)
    cargo_orders: dict[str, CargoOrder] = field(default_factory=dict)
    bookings: dict[str, Booking] = field(default_factory=dict)
    # The start and the end, if any, of loading or discharge, by the voyage's key.
    cargo_work: dict[str, dict[PortCall, tuple[datetime, datetime | None]]] = field(
        default_factory=dict
    )

    def get_admin(self, org_id: str) -> Actor:
        return next(admin for admin in self.admins.values() if admin.org_id == org_id)


@contextmanager
def set_clock_back(duration: timedelta) -> Iterator[None]:
    """Run the block `duration` before the real time."""
    previous_offset = clock.offset
    clock.offset = -duration
    try:
        yield
        db.session.flush()
    finally:
        clock.offset = previous_offset
