"""Laytime terms, as voyages, quotes and bookings accept, store and return them."""

from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, Self

from pydantic import AfterValidator, ConfigDict, Field, model_validator
from sqlalchemy import JSON, Dialect, TypeDecorator

from keelway.core.errors import InvalidValueError
from keelway.core.i18n import _
from keelway.core.schemas import CalendarDate, DecimalNumber, Money, RequestModel

MAX_HOLIDAY_COUNT = 100
_TIME_PATTERN = "([01][0-9]|2[0-3]):[0-5][0-9]"

TimeOfDay = Annotated[str, Field(pattern=f"^{_TIME_PATTERN}$", examples=["06:00"])]
TimeOfWeek = Annotated[
    str, Field(pattern=f"^(Mon|Tue|Wed|Thu|Fri|Sat|Sun) {_TIME_PATTERN}$", examples=["Sat 12:00"])
]
Hours = Annotated[DecimalNumber, Field(ge=0, le=8760)]
DailyTonnes = Annotated[DecimalNumber, Field(ge=1, le=1_000_000, decimal_places=3)]
Percentage = Annotated[DecimalNumber, Field(ge=0, le=100, decimal_places=2)]


class DespatchBasis(StrEnum):
    WORKING_TIME_SAVED = "working_time_saved"
    ALL_TIME_SAVED = "all_time_saved"


class Commencement(StrEnum):
    TURN_TIME = "turn_time"
    NOON_RULE = "noon_rule"


class StoppageReason(StrEnum):
    WEATHER = "weather"
    SHIFTING = "shifting"
    STRIKE = "strike"
    VESSEL_BREAKDOWN = "vessel_breakdown"
    IDLE = "idle"


class _TermsModel(RequestModel):
    # An ignored misspelling would change the amount due, so unknown keys are errors.
    model_config = ConfigDict(extra="forbid", frozen=True)


class ExceptedWindow(_TermsModel):
    """A weekly period in port time, from `from` up to but excluding `to`."""

    start: TimeOfWeek = Field(alias="from")
    end: TimeOfWeek = Field(alias="to")

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        if self.start == self.end:
            raise InvalidValueError(_("The excepted period must end at another time."))
        return self


class StoppageOverride(_TermsModel):
    """The percentage of a stoppage that counts. Null keeps the reason's default."""

    reason: StoppageReason
    laytime_pct: Percentage | None = None
    demurrage_pct: Percentage | None = None


def _check_distinct_reasons(overrides: list[StoppageOverride]) -> list[StoppageOverride]:
    if len({override.reason for override in overrides}) < len(overrides):
        raise InvalidValueError(_("List each stoppage reason once."))
    return overrides


class PortLaytimeTerms(_TermsModel):
    """The terms of one port call. Exactly one of `allowedHours` and `rateTPerDay` is set."""

    allowed_hours: Hours | None = None
    rate_t_per_day: DailyTonnes | None = None
    commencement: Commencement = Commencement.TURN_TIME
    turn_time_hours: Hours = Field(default_factory=Decimal)
    next_day_start: TimeOfDay = "00:00"
    unless_sooner_commenced: bool = False
    unless_used: bool = False
    excepted_window: ExceptedWindow | None = None
    holidays: list[CalendarDate] = Field(default=[], max_length=MAX_HOLIDAY_COUNT)

    @model_validator(mode="after")
    def check_allowance(self) -> Self:
        if (self.allowed_hours is None) == (self.rate_t_per_day is None):
            raise InvalidValueError(_("Give either the hours allowed or a daily rate."))
        return self


class LaytimeTerms(_TermsModel):
    """Amounts are in the currency of the voyage, quote or booking that holds the terms."""

    demurrage_per_day: Money
    despatch_per_day: Money = Decimal("0.00")
    despatch_basis: DespatchBasis = DespatchBasis.WORKING_TIME_SAVED
    is_reversible: bool = False
    load: PortLaytimeTerms
    discharge: PortLaytimeTerms
    stoppage_overrides: Annotated[
        list[StoppageOverride], AfterValidator(_check_distinct_reasons)
    ] = Field(default=[], max_length=len(StoppageReason))


class LaytimeTermsJson(TypeDecorator[LaytimeTerms]):
    """A column type that stores `LaytimeTerms` in its API form."""

    impl = JSON(none_as_null=True)
    cache_ok = True

    def process_bind_param(self, value: LaytimeTerms | None, dialect: Dialect) -> Any:
        return None if value is None else value.model_dump(mode="json", by_alias=True)

    def process_result_value(self, value: Any, dialect: Dialect) -> LaytimeTerms | None:
        return None if value is None else LaytimeTerms.model_validate(value)
