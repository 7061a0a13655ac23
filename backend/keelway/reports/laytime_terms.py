"""The laytime terms, as the booking confirmation and the laytime statement print them."""

from collections.abc import Iterator

from babel.dates import get_day_names

from keelway.core.i18n import Message, _
from keelway.laytime.port_calendar import WEEKDAYS
from keelway.reports.formats import format_money, format_percentage, join_text
from keelway.reports.labels import STOPPAGE_LABELS
from keelway.reports.layout import Fact, Report
from keelway.voyages.laytime_terms import (
    Commencement,
    DespatchBasis,
    LaytimeTerms,
    PortLaytimeTerms,
)

DESPATCH_BASIS_LABELS = {
    DespatchBasis.WORKING_TIME_SAVED: _("Working time saved"),
    DespatchBasis.ALL_TIME_SAVED: _("All time saved"),
}


def add_laytime_terms(report: Report, terms: LaytimeTerms, currency: str) -> None:
    demurrage = _("{amount} a day", amount=format_money(terms.demurrage_per_day, currency))
    despatch = _("{amount} a day", amount=format_money(terms.despatch_per_day, currency))
    report.add_heading(_("Laytime terms"))
    report.add_facts(
        [
            (_("Loading"), join_text(*_list_clauses(terms.load, report.language), separator="\n")),
            (
                _("Discharge"),
                join_text(*_list_clauses(terms.discharge, report.language), separator="\n"),
            ),
            (_("Demurrage"), demurrage),
            (_("Despatch"), join_text(despatch, DESPATCH_BASIS_LABELS[terms.despatch_basis])),
            (
                _("Reversible"),
                _("Yes, both ports share their time") if terms.is_reversible else _("No"),
            ),
            *_list_overrides(terms),
        ]
    )


def _list_clauses(terms: PortLaytimeTerms, language: str) -> Iterator[Message]:
    if terms.allowed_hours is None:
        yield _("{tonnes} t a day", tonnes=terms.rate_t_per_day)
    else:
        yield _("{hours} h allowed", hours=terms.allowed_hours)
    yield _describe_commencement(terms)
    if terms.unless_sooner_commenced:
        yield _("Earlier if work begins")
    if window := terms.excepted_window:
        start, end = (_format_time_of_week(time, language) for time in (window.start, window.end))
        yield _("{start} to {end} doesn’t count", start=start, end=end)
    if terms.holidays:
        yield _("Holidays: {dates}", dates=join_text(*terms.holidays))
    if terms.unless_used:
        yield _("Excepted time counts if worked")


def _describe_commencement(terms: PortLaytimeTerms) -> Message:
    if terms.commencement == Commencement.NOON_RULE:
        return _(
            "Starts at 13:00 after a morning NOR, else at {time} on the next working day",
            time=terms.next_day_start,
        )
    if terms.turn_time_hours:
        return _("Starts {hours} h after NOR", hours=terms.turn_time_hours)
    return _("Starts at NOR")


def _format_time_of_week(time_of_week: str, language: str) -> str:
    weekday, time = time_of_week.split()
    return f"{get_day_names(locale=language)[WEEKDAYS.index(weekday)]} {time}"


def _list_overrides(terms: LaytimeTerms) -> Iterator[Fact]:
    for override in terms.stoppage_overrides:
        label = STOPPAGE_LABELS[override.reason]
        if override.laytime_pct is not None:
            share = format_percentage(override.laytime_pct)
            yield label, _("{share} counts before laytime runs out", share=share)
        if override.demurrage_pct is not None:
            share = format_percentage(override.demurrage_pct)
            yield label, _("{share} counts on demurrage", share=share)
