"""The jump rule, which decides whether a report is trusted."""

from collections.abc import Sequence

from keelway.ports.distance import calculate_great_circle_nm
from keelway.tracking.models import PositionReport

MAX_PLAUSIBLE_SPEED_KN = 60
# Two fixes of the same instant differ by the error of the receiver.
POSITION_TOLERANCE_NM = 0.1


def calculate_elapsed_hours(earlier: PositionReport, later: PositionReport) -> float:
    return (later.reported_at - earlier.reported_at).total_seconds() / 3600


def trust_plausible_reports(reports: Sequence[PositionReport]) -> list[PositionReport]:
    """Clear the flag of the plausible `reports`, which are in time order, and return those.

    A report must agree with the trusted report before it, or form a pair with a flagged
    predecessor. A late report must also agree with the trusted report after it.
    """
    next_trusted_reports = _find_next_trusted_reports(reports)
    accepted: list[PositionReport] = []
    last_trusted: PositionReport | None = None
    for index, report in enumerate(reports):
        if report.is_flagged and _is_plausible(report, next_trusted_reports[index]):
            if _is_plausible(last_trusted, report):
                accepted.append(report)
                report.is_flagged = False
            elif reports[index - 1].is_flagged and _is_confirmation(reports[index - 1], report):
                accepted += [reports[index - 1], report]
                reports[index - 1].is_flagged = report.is_flagged = False
        if not report.is_flagged:
            last_trusted = report
    return accepted


def _find_next_trusted_reports(reports: Sequence[PositionReport]) -> list[PositionReport | None]:
    next_trusted: PositionReport | None = None
    results = []
    for report in reversed(reports):
        results.append(next_trusted)
        if not report.is_flagged:
            next_trusted = report
    return results[::-1]


def _is_plausible(earlier: PositionReport | None, later: PositionReport | None) -> bool:
    if earlier is None or later is None:
        return True
    max_distance_nm = MAX_PLAUSIBLE_SPEED_KN * calculate_elapsed_hours(earlier, later)
    distance_nm = calculate_great_circle_nm(earlier.position, later.position)
    return distance_nm <= max_distance_nm + POSITION_TOLERANCE_NM


def _is_confirmation(jump: PositionReport, report: PositionReport) -> bool:
    # A repeated transmission of the same fix is no evidence.
    return report.reported_at > jump.reported_at and _is_plausible(jump, report)
