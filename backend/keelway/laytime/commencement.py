"""When laytime starts."""

from dataclasses import dataclass
from datetime import time, timedelta

from keelway.laytime.facts import PortCallFacts
from keelway.laytime.port_calendar import HOUR_SECONDS, PortCalendar
from keelway.voyages.laytime_terms import Commencement

_NOON = time(12)
_AFTERNOON_START = time(13)


@dataclass(frozen=True)
class LaytimeStart:
    """`instant` is later than `notice_expiry` only if the laycan delays it."""

    notice_expiry: int
    instant: int


def find_laytime_start(calendar: PortCalendar, facts: PortCallFacts) -> LaytimeStart | None:
    candidates = []
    if facts.nor is not None:
        candidates.append(_calculate_notice_expiry(calendar, facts.nor))
    if calendar.terms.unless_sooner_commenced and facts.cargo_start is not None:
        candidates.append(facts.cargo_start)
    if not candidates:
        return None
    notice_expiry = min(candidates)
    if facts.laycan_start is None:
        return LaytimeStart(notice_expiry, notice_expiry)
    earliest_start = calendar.convert_to_instant(facts.laycan_start)
    if facts.cargo_start is not None:
        earliest_start = min(earliest_start, facts.cargo_start)
    return LaytimeStart(notice_expiry, max(notice_expiry, earliest_start))


def _calculate_notice_expiry(calendar: PortCalendar, nor: int) -> int:
    terms = calendar.terms
    if terms.commencement == Commencement.TURN_TIME:
        return nor + round(terms.turn_time_hours * HOUR_SECONDS)
    local_nor = calendar.convert_to_local(nor)
    if local_nor.time() <= _NOON:
        return calendar.convert_to_instant(local_nor.date(), _AFTERNOON_START)
    agreed_time = time.fromisoformat(terms.next_day_start)
    next_day = calendar.convert_to_instant(local_nor.date() + timedelta(days=1), agreed_time)
    working_day = calendar.convert_to_local(calendar.find_working_instant(next_day)).date()
    return calendar.convert_to_instant(working_day, agreed_time)
