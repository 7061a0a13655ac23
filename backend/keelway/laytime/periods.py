"""Divides a port call into periods, and decides how much of each counts."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, replace
from enum import StrEnum
from fractions import Fraction
from itertools import pairwise

from keelway.laytime.facts import PortCallFacts
from keelway.laytime.port_calendar import ExceptionKind, PortCalendar
from keelway.voyages.laytime_terms import LaytimeTerms, StoppageReason


class LaytimeReason(StrEnum):
    NOTICE_TIME = "notice_time"
    BEFORE_LAYCAN = "before_laycan"
    LAYTIME = "laytime"
    EXCEPTED_WINDOW = "excepted_window"
    HOLIDAY = "holiday"
    EXCEPTED_TIME_USED = "excepted_time_used"
    DEMURRAGE = "demurrage"
    WEATHER = "weather"
    SHIFTING = "shifting"
    STRIKE = "strike"
    VESSEL_BREAKDOWN = "vessel_breakdown"
    IDLE = "idle"


@dataclass(frozen=True)
class Period:
    """The Unix times [start, end), of which the fraction `weight` counts."""

    start: Fraction
    end: Fraction
    reason: LaytimeReason
    weight: Fraction
    is_on_demurrage: bool = False

    @property
    def counted_seconds(self) -> Fraction:
        return (self.end - self.start) * self.weight


@dataclass(frozen=True)
class StoppageWeights:
    laytime: Mapping[StoppageReason, Fraction]
    demurrage: Mapping[StoppageReason, Fraction]


@dataclass(frozen=True)
class Segment:
    """The Unix times [start, end), within which no condition changes."""

    start: int
    end: int
    stoppages: list[StoppageReason]
    exception: ExceptionKind | None
    is_excepted_time_used: bool


def build_stoppage_weights(terms: LaytimeTerms) -> StoppageWeights:
    laytime = dict.fromkeys(StoppageReason, Fraction(0)) | {StoppageReason.IDLE: Fraction(1)}
    demurrage = dict.fromkeys(StoppageReason, Fraction(1))
    demurrage[StoppageReason.VESSEL_BREAKDOWN] = Fraction(0)
    for override in terms.stoppage_overrides:
        if override.laytime_pct is not None:
            laytime[override.reason] = Fraction(override.laytime_pct) / 100
        if override.demurrage_pct is not None:
            demurrage[override.reason] = Fraction(override.demurrage_pct) / 100
    return StoppageWeights(laytime, demurrage)


def split_into_segments(
    calendar: PortCalendar, facts: PortCallFacts, start: int, end: int
) -> Iterator[Segment]:
    """Sweep [start, end) once. An open stoppage lasts until `end`."""
    intervals: list[tuple[int, int | None, ExceptionKind | StoppageReason]] = [
        *(
            (item.start, item.end, item.kind)
            for item in calendar.list_excepted_intervals(start, end)
        ),
        *((item.start, item.end, item.reason) for item in facts.stoppages),
    ]
    changes: defaultdict[int, Counter[StrEnum]] = defaultdict(Counter)
    for interval_start, interval_end, condition in intervals:
        first, last = max(interval_start, start), min(interval_end or end, end)
        if first < last:
            changes[first][condition] += 1
            changes[last][condition] -= 1
    work_start = min(max(facts.cargo_start or end, start), end)
    active: Counter[StrEnum] = Counter()
    for first, last in pairwise(sorted({start, work_start, end, *changes})):
        active.update(changes[first])
        stoppages = [reason for reason in StoppageReason if active[reason]]
        exception = next((kind for kind in ExceptionKind if active[kind]), None)
        is_used = calendar.terms.unless_used and first >= work_start and not stoppages
        yield Segment(first, last, stoppages, exception, is_used)


def count_segments(
    segments: Iterator[Segment], weights: StoppageWeights, remaining_seconds: Fraction
) -> list[Period]:
    """Count `segments` against `remaining_seconds` of laytime, and the rest as demurrage."""
    periods: list[Period] = []
    for segment in segments:
        start, end = Fraction(segment.start), Fraction(segment.end)
        if remaining_seconds > 0:
            reason, weight = _classify_laytime(segment, weights)
            laytime_end = min(end, start + remaining_seconds / weight) if weight else end
            period = Period(start, laytime_end, reason, weight)
            _append_period(periods, period)
            remaining_seconds -= period.counted_seconds
            start = laytime_end
        if start < end:
            reason, weight = _classify_stoppages(
                segment, weights.demurrage, LaytimeReason.DEMURRAGE
            )
            _append_period(periods, Period(start, end, reason, weight, is_on_demurrage=True))
    return periods


def _classify_laytime(segment: Segment, weights: StoppageWeights) -> tuple[LaytimeReason, Fraction]:
    if segment.exception is None:
        return _classify_stoppages(segment, weights.laytime, LaytimeReason.LAYTIME)
    if segment.is_excepted_time_used:
        return LaytimeReason.EXCEPTED_TIME_USED, Fraction(1)
    if segment.exception == ExceptionKind.HOLIDAY:
        return LaytimeReason.HOLIDAY, Fraction(0)
    return LaytimeReason.EXCEPTED_WINDOW, Fraction(0)


def _classify_stoppages(
    segment: Segment, weights: Mapping[StoppageReason, Fraction], default_reason: LaytimeReason
) -> tuple[LaytimeReason, Fraction]:
    """Of overlapping stoppages, only the one with the lowest weight applies."""
    if not segment.stoppages:
        return default_reason, Fraction(1)
    reason = min(segment.stoppages, key=weights.__getitem__)
    return LaytimeReason(reason), weights[reason]


def _append_period(periods: list[Period], period: Period) -> None:
    """Merge `period` into the last of `periods` if they differ only in their times."""
    if periods and replace(periods[-1], start=period.start, end=period.end) == period:
        periods[-1] = replace(periods[-1], end=period.end)
    else:
        periods.append(period)
