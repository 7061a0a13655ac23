from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import timedelta

from dev.clock import clock
from keelway.core.database import db
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor


@dataclass
class Demo:
    """What earlier demo steps created, by key."""

    admins: dict[str, Actor] = field(default_factory=dict)
    vessels: dict[str, Vessel] = field(default_factory=dict)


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
