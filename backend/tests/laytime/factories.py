from datetime import datetime, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from dev.clock import clock
from keelway.laytime.calculator import calculate_laytime
from keelway.laytime.facts import PortCallFacts, Stoppage
from keelway.sof.models import PortCall
from keelway.voyages.laytime_terms import LaytimeTerms, StoppageReason
from tests.bookings.factories import create_booking
from tests.operations.factories import build_sof_entry, record_entries
from tests.organizations.factories import create_admin
from tests.support.client import get_json
from tests.voyages.factories import build_laytime_terms, create_published_voyage

ROTTERDAM = ZoneInfo("Europe/Amsterdam")
SHEX = {"from": "Sun 00:00", "to": "Mon 00:00"}
HOURLY_RATES = {"demurragePerDay": "2400.00", "despatchPerDay": "1200.00"}


def parse_instant(value):
    """Parse Rotterdam time. `07 08:00` is in June 2027, in which the 7th is a Monday."""
    if value is None:
        return None
    text = f"2027-06-{value}" if len(value) == len("07 08:00") else value
    return int(datetime.fromisoformat(text).replace(tzinfo=ROTTERDAM).timestamp())


def build_facts(nor, cargo_end, cargo_start=None, stoppages=(), port_call=PortCall.LOAD, **fields):
    return PortCallFacts(
        port_call=port_call,
        time_zone=ROTTERDAM,
        nor=parse_instant(nor),
        cargo_start=parse_instant(cargo_start),
        cargo_end=parse_instant(cargo_end),
        stoppages=tuple(
            Stoppage(StoppageReason(reason), parse_instant(start), parse_instant(end))
            for reason, start, end in stoppages
        ),
        **fields,
    )


def run_calculator(*facts, port=None, now="30 00:00", total_t=1000, share_t=1000, **terms):
    """By default each port has 24 hours, demurrage is 100.00 an hour and despatch 50.00."""
    port = {"allowedHours": 24} | (port or {})
    return calculate_laytime(
        LaytimeTerms.model_validate(HOURLY_RATES | {"load": port, "discharge": port} | terms),
        list(facts),
        total_t=Decimal(total_t),
        share_t=Decimal(share_t),
        now=parse_instant(now),
    )


def list_period_hours(result):
    """Return the reason and the counted hours of each period of the last port call."""
    periods = result.port_calls[-1].periods
    return [(period.reason, period.counted_seconds / 3600) for period in periods]


def create_laytime_booking(status="deposit_paid", **terms):
    """Book 1,000 t. Loading is at 1,000 t a day and starts with NOR or with earlier cargo work."""
    carrier = create_admin()
    load = {"rateTPerDay": 1000, "unlessSoonerCommenced": True}
    laytime_terms = build_laytime_terms(**HOURLY_RATES, load=load) | terms
    voyage = create_published_voyage(carrier, laytimeTerms=laytime_terms)
    return create_booking(status, carrier=carrier, voyage=voyage)


def record_events(booking, **hours_ago_by_type):
    """Record load port events at whole hours before the start of today in UTC, and return them."""
    midnight = clock.get_now().replace(hour=0, minute=0, second=0, microsecond=0)
    items = [
        build_sof_entry(event_type, at=(midnight - timedelta(hours=hours)).isoformat())
        for event_type, hours in hours_ago_by_type.items()
    ]
    record_entries(booking.carrier, booking.voyage_id, *items)
    return items


def get_laytime(booking, client=None):
    return get_json((client or booking.shipper).get(f"/bookings/{booking.id}/laytime"))
