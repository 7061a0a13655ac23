"""Converts a port's excepted window and holidays from wall-clock time to elapsed time."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from fractions import Fraction
from zoneinfo import ZoneInfo

from keelway.voyages.laytime_terms import PortLaytimeTerms

HOUR_SECONDS = 3600
DAY_SECONDS = 24 * HOUR_SECONDS
# Bounds the weeks enumerated for one port call, and for one projection of time saved.
MAX_SPAN_SECONDS = 5 * 365 * DAY_SECONDS

WEEKDAYS = ("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun")
_WEEK = timedelta(weeks=1)


class ExceptionKind(StrEnum):
    WINDOW = "window"
    HOLIDAY = "holiday"


@dataclass(frozen=True, order=True)
class ExceptedInterval:
    """The Unix times [start, end)."""

    start: int
    end: int
    kind: ExceptionKind


@dataclass(frozen=True)
class PortCalendar:
    """All instants are Unix times in seconds."""

    terms: PortLaytimeTerms
    time_zone: ZoneInfo

    def convert_to_local(self, instant: int) -> datetime:
        return datetime.fromtimestamp(instant, self.time_zone)

    def convert_to_instant(self, day: date, time_of_day: time = time.min) -> int:
        return int(datetime.combine(day, time_of_day, self.time_zone).timestamp())

    def list_excepted_intervals(self, start: int, end: int) -> list[ExceptedInterval]:
        """List the intervals that overlap [start, end), by start. They can overlap each other."""
        holidays = [
            ExceptedInterval(
                self.convert_to_instant(day),
                self.convert_to_instant(day + timedelta(days=1)),
                ExceptionKind.HOLIDAY,
            )
            for day in self.terms.holidays
        ]
        return sorted(
            interval
            for interval in holidays + self._list_windows(start, end)
            if max(interval.start, start) < min(interval.end, end)
        )

    def find_working_instant(self, start: int) -> int:
        """Return the first instant from `start` on that is not excepted."""
        while intervals := self.list_excepted_intervals(start, start + 1):
            start = max(interval.end for interval in intervals)
        return start

    def add_working_time(self, start: int, working_seconds: Fraction) -> Fraction:
        """Return the instant at which `working_seconds` of unexcepted time have passed."""
        for interval in self.list_excepted_intervals(start, start + MAX_SPAN_SECONDS):
            gap_seconds = max(interval.start - start, 0)
            if working_seconds <= gap_seconds:
                break
            working_seconds -= gap_seconds
            start = max(start, interval.end)
        return start + working_seconds

    def _list_windows(self, start: int, end: int) -> list[ExceptedInterval]:
        window = self.terms.excepted_window
        if window is None:
            return []
        offset = _parse_time_of_week(window.start)
        length = (_parse_time_of_week(window.end) - offset) % _WEEK
        first_day = self.convert_to_local(start).date()
        previous_monday = first_day - timedelta(days=first_day.weekday()) - _WEEK
        # Arithmetic on an aware datetime is wall-clock arithmetic.
        window_start = datetime.combine(previous_monday, time.min, self.time_zone) + offset
        windows = []
        while (instant := int(window_start.timestamp())) < end:
            window_end = int((window_start + length).timestamp())
            windows.append(ExceptedInterval(instant, window_end, ExceptionKind.WINDOW))
            window_start += _WEEK
        return windows


def _parse_time_of_week(value: str) -> timedelta:
    """Return the wall-clock offset from Monday 00:00 of a value such as `Sat 12:00`."""
    weekday, time_of_day = value.split()
    hours, minutes = map(int, time_of_day.split(":"))
    return timedelta(days=WEEKDAYS.index(weekday), hours=hours, minutes=minutes)
