from datetime import UTC, datetime, timedelta

from keelway.core.jobs import periodic_jobs, run_periodic_job


class AdjustableClock:
    """The system clock plus an offset."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_now(self, instant: datetime) -> None:
        self.offset = instant - datetime.now(UTC)

    def advance_and_run_jobs(self, duration: timedelta) -> None:
        self.offset += duration
        for name in periodic_jobs:
            run_periodic_job(name)


clock = AdjustableClock()
