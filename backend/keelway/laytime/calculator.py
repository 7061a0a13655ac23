"""The laytime calculation: a pure function in exact arithmetic. See docs/laytime.md."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from fractions import Fraction
from math import floor

from keelway.core.money import CENT
from keelway.laytime.commencement import LaytimeStart, find_laytime_start
from keelway.laytime.facts import CARGO_END_EVENTS, CARGO_START_EVENTS, PortCallFacts
from keelway.laytime.periods import (
    LaytimeReason,
    Period,
    build_stoppage_weights,
    count_segments,
    split_into_segments,
)
from keelway.laytime.port_calendar import DAY_SECONDS, HOUR_SECONDS, MAX_SPAN_SECONDS, PortCalendar
from keelway.sof.models import PortCall, SofEventType
from keelway.voyages.laytime_terms import DespatchBasis, LaytimeTerms, PortLaytimeTerms

_ZERO = Fraction(0)


class LaytimeStatus(StrEnum):
    NOT_STARTED = "not_started"
    RUNNING = "running"
    FINISHED = "finished"
    # In the last two, no time is counted.
    INCOMPLETE = "incomplete"
    TOO_LONG = "too_long"


@dataclass(frozen=True)
class MissingEvent:
    port_call: PortCall
    type: SofEventType


@dataclass(frozen=True)
class PortCallResult:
    facts: PortCallFacts
    status: LaytimeStatus
    start: int | None
    periods: list[Period]
    missing_events: list[MissingEvent]

    @property
    def used_seconds(self) -> Fraction:
        return sum((period.counted_seconds for period in self.periods), _ZERO)


@dataclass(frozen=True)
class Allowance:
    """The time allowed for one port call, or for both under reversible terms."""

    port_calls: list[PortCallResult]
    allowed_seconds: Fraction
    used_seconds: Fraction
    despatch_seconds: Fraction

    @property
    def remaining_seconds(self) -> Fraction:
        return max(self.allowed_seconds - self.used_seconds, _ZERO)

    @property
    def demurrage_seconds(self) -> Fraction:
        return max(self.used_seconds - self.allowed_seconds, _ZERO)


@dataclass(frozen=True)
class LaytimeResult:
    """Times are the vessel's. Amounts are the share that was asked for."""

    allowances: list[Allowance]
    demurrage_amount: Decimal
    despatch_amount: Decimal

    @property
    def port_calls(self) -> list[PortCallResult]:
        return [call for allowance in self.allowances for call in allowance.port_calls]

    @property
    def missing_events(self) -> list[MissingEvent]:
        return [event for call in self.port_calls for event in call.missing_events]

    @property
    def is_final(self) -> bool:
        """Whether both port calls were counted to their end, with no event missing."""
        return bool(self.allowances) and _is_finished(self.port_calls) and not self.missing_events


def calculate_laytime(
    terms: LaytimeTerms,
    port_calls: list[PortCallFacts],
    *,
    total_t: Decimal,
    share_t: Decimal,
    now: int,
) -> LaytimeResult:
    """Calculate for `total_t` on board, and return the amounts due for `share_t` of them."""
    groups = [port_calls] if terms.is_reversible else [[facts] for facts in port_calls]
    allowances = [_calculate_allowance(terms, group, total_t, now) for group in groups]
    share = Fraction(share_t) / Fraction(total_t) if total_t else _ZERO
    demurrage_seconds = sum(allowance.demurrage_seconds for allowance in allowances)
    despatch_seconds = sum(allowance.despatch_seconds for allowance in allowances)
    return LaytimeResult(
        allowances,
        demurrage_amount=_calculate_amount(demurrage_seconds * share, terms.demurrage_per_day),
        despatch_amount=_calculate_amount(despatch_seconds * share, terms.despatch_per_day),
    )


def _calculate_amount(seconds: Fraction, daily_rate: Decimal) -> Decimal:
    """Round half up to the cent."""
    return floor(seconds / DAY_SECONDS * Fraction(daily_rate) * 100 + Fraction(1, 2)) * CENT


def _calculate_allowance(
    terms: LaytimeTerms, port_calls: list[PortCallFacts], total_t: Decimal, now: int
) -> Allowance:
    allowed_seconds = sum(
        (
            _calculate_allowed_seconds(_get_port_terms(terms, facts), total_t)
            for facts in port_calls
        ),
        _ZERO,
    )
    used_seconds = _ZERO
    results = []
    for facts in port_calls:
        results.append(_calculate_port_call(terms, facts, allowed_seconds - used_seconds, now))
        used_seconds += results[-1].used_seconds
    despatch_seconds = _ZERO
    if used_seconds < allowed_seconds and _is_finished(results):
        despatch_seconds = _calculate_time_saved(terms, results[-1], allowed_seconds - used_seconds)
    return Allowance(results, allowed_seconds, used_seconds, despatch_seconds)


def _is_finished(port_calls: list[PortCallResult]) -> bool:
    return all(call.status == LaytimeStatus.FINISHED for call in port_calls)


def _get_port_terms(terms: LaytimeTerms, facts: PortCallFacts) -> PortLaytimeTerms:
    return terms.load if facts.port_call == PortCall.LOAD else terms.discharge


def _calculate_allowed_seconds(terms: PortLaytimeTerms, total_t: Decimal) -> Fraction:
    if terms.rate_t_per_day is None:
        return Fraction(terms.allowed_hours or 0) * HOUR_SECONDS
    return Fraction(total_t) / Fraction(terms.rate_t_per_day) * DAY_SECONDS


def _calculate_time_saved(
    terms: LaytimeTerms, last_call: PortCallResult, remaining_seconds: Fraction
) -> Fraction:
    if terms.despatch_basis == DespatchBasis.WORKING_TIME_SAVED:
        return remaining_seconds
    facts = last_call.facts
    end = max(instant for instant in (facts.cargo_end, last_call.start) if instant is not None)
    calendar = PortCalendar(_get_port_terms(terms, facts), facts.time_zone)
    return calendar.add_working_time(end, remaining_seconds) - end


def _calculate_port_call(
    terms: LaytimeTerms, facts: PortCallFacts, remaining_seconds: Fraction, now: int
) -> PortCallResult:
    calendar = PortCalendar(_get_port_terms(terms, facts), facts.time_zone)
    start = find_laytime_start(calendar, facts)
    missing_events = _list_missing_events(calendar.terms, facts, start)
    if start is None or (facts.has_departed and facts.cargo_end is None):
        status = LaytimeStatus.INCOMPLETE if missing_events else LaytimeStatus.NOT_STARTED
        return PortCallResult(facts, status, None, [], missing_events)
    end = facts.cargo_end or now
    if end - start.instant > MAX_SPAN_SECONDS:
        return PortCallResult(facts, LaytimeStatus.TOO_LONG, start.instant, [], missing_events)
    periods = _list_waiting_periods(facts, start, end)
    status = LaytimeStatus.NOT_STARTED
    if start.instant <= end:
        segments = split_into_segments(calendar, facts, start.instant, end)
        periods += count_segments(segments, build_stoppage_weights(terms), remaining_seconds)
        status = LaytimeStatus.RUNNING
    if facts.cargo_end is not None:
        status = LaytimeStatus.FINISHED
    return PortCallResult(facts, status, start.instant, periods, missing_events)


def _list_waiting_periods(facts: PortCallFacts, start: LaytimeStart, end: int) -> list[Period]:
    candidates = [
        (facts.nor or end, min(start.notice_expiry, end), LaytimeReason.NOTICE_TIME),
        (start.notice_expiry, min(start.instant, end), LaytimeReason.BEFORE_LAYCAN),
    ]
    return [
        Period(Fraction(first), Fraction(last), reason, _ZERO)
        for first, last, reason in candidates
        if first < last
    ]


def _list_missing_events(
    terms: PortLaytimeTerms, facts: PortCallFacts, start: LaytimeStart | None
) -> list[MissingEvent]:
    """List the events that affect the result and that later events show to be overdue."""
    is_work_over = facts.cargo_end is not None or facts.has_departed
    has_work_begun = is_work_over or facts.cargo_start is not None
    is_delayed_by_laycan = start is not None and start.instant > start.notice_expiry
    needs_cargo_start = terms.unless_sooner_commenced or terms.unless_used or is_delayed_by_laycan
    has_open_stoppage = any(stoppage.end is None for stoppage in facts.stoppages)
    is_missing_by_type = {
        SofEventType.NOR_TENDERED: has_work_begun and facts.nor is None,
        CARGO_START_EVENTS[facts.port_call]: (
            is_work_over and needs_cargo_start and facts.cargo_start is None
        ),
        SofEventType.STOPPAGE_END: is_work_over and has_open_stoppage,
        CARGO_END_EVENTS[facts.port_call]: facts.has_departed and facts.cargo_end is None,
    }
    return [
        MissingEvent(facts.port_call, event_type)
        for event_type, is_missing in is_missing_by_type.items()
        if is_missing
    ]
