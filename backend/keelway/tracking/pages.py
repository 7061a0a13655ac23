"""The public page of a tracking link. Its template receives no commercial data."""

from datetime import timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

from apiflask import APIBlueprint
from babel.dates import format_skeleton, format_timedelta, get_timezone_gmt
from babel.numbers import format_decimal
from flask import Response

from keelway.accounts.access import allow_anonymous
from keelway.core.clock import get_now
from keelway.core.html_pages import render_message_page, render_page, translate_labels
from keelway.core.i18n import _, get_request_language
from keelway.ports.catalog import get_port
from keelway.tracking.chart import build_chart
from keelway.tracking.links import find_linked_voyage
from keelway.tracking.schemas import TrackingResponse
from keelway.tracking.staleness import is_position_stale
from keelway.tracking.views import build_tracking
from keelway.voyages.models import VoyageStatus
from keelway.voyages.schemas import LatestPositionResponse

blueprint = APIBlueprint("tracking_pages", __name__, enable_openapi=False)

STATUS_PILLS = {
    VoyageStatus.IN_PROGRESS: (_("In progress"), "info"),
    VoyageStatus.COMPLETED: (_("Completed"), "success"),
}
LABELS = {
    "map": _("Map of the route"),
    "no_eta": _("Not estimated yet"),
    "no_position": _("No position is shared yet."),
    "progress": _("Distance sailed"),
    "stale": _("Stale"),
    "to_go": _("To go"),
    "speed": _("Speed"),
    "course": _("Course"),
    "footer": _("Shared by the carrier. The ETA is an estimate. Not for navigation."),
}


@blueprint.get("/track/<token>")
@allow_anonymous
def show_tracking_page(token: str) -> Response:
    language = get_request_language()
    labels = translate_labels(LABELS)
    voyage = find_linked_voyage(token)
    if voyage is None:
        return render_message_page(
            404,
            _("This tracking link no longer works"),
            _("It has expired or was revoked. Ask the carrier for a new link."),
        )

    tracking = build_tracking(voyage, is_public=True)
    destination = get_port(voyage.discharge_port)
    status, status_tone = STATUS_PILLS.get(voyage.status, (_("Not sailed yet"), "neutral"))
    is_completed = voyage.status == VoyageStatus.COMPLETED
    # After the voyage, where the vessel is no longer concerns the link's holder.
    if is_completed:
        tracking.latest_position = None
    latest = tracking.latest_position
    return render_page(
        "tracking/voyage.html",
        labels=labels | {"eta": _("ETA {port}", port=destination.name).render(language)},
        vessel_name=voyage.vessel.name,
        status=status.render(language),
        status_tone=status_tone,
        is_completed=is_completed,
        chart=build_chart(tracking, get_port(voyage.load_port).name, destination.name),
        eta=_describe_eta(tracking, ZoneInfo(destination.time_zone), language),
        position=_describe_position(latest, language) if latest else None,
    )


def _describe_eta(
    tracking: TrackingResponse, zone: ZoneInfo, language: str
) -> dict[str, object] | None:
    if tracking.eta_at is None or tracking.remaining_nm is None:
        return None
    local_time = tracking.eta_at.astimezone(zone)
    day = format_skeleton("MMMEd", local_time, zone, locale=language)
    offset = get_timezone_gmt(local_time, "iso8601")
    return {
        "time": f"{day}, {local_time:%H:%M}",
        "zone": _("Port time, UTC{offset}", offset=offset.removesuffix("Z")).render(language),
        "to_go": _("{distance} nm", distance=Decimal(round(tracking.remaining_nm))).render(
            language
        ),
        "progress": tracking.progress,
    }


def _describe_position(position: LatestPositionResponse, language: str) -> dict[str, object]:
    age = max(get_now() - position.reported_at, timedelta(minutes=1))
    lat, lon = _format_angle(position.lat, "NS", 2), _format_angle(position.lon, "EW", 3)
    speed_kn, course_deg = position.speed_kn, position.course_deg
    return {
        "coordinates": f"{lat} {lon}",
        "age": format_timedelta(-age, add_direction=True, locale=language),
        "is_stale": is_position_stale(position.reported_at),
        "speed": None if speed_kn is None else _format_speed(speed_kn, language),
        "course_deg": None if course_deg is None else round(course_deg) % 360,
    }


def _format_speed(speed_kn: float, language: str) -> str:
    return _("{speed} kn", speed=format_decimal(speed_kn, "0.0", language)).render(language)


def _format_angle(angle_deg: float, hemispheres: str, digit_count: int) -> str:
    degrees, tenths_of_minutes = divmod(round(abs(angle_deg) * 600), 600)
    return f"{degrees:0{digit_count}}°{tenths_of_minutes / 10:04.1f}'{hemispheres[angle_deg < 0]}"
