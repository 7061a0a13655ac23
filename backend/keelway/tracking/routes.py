from apiflask import APIBlueprint

from keelway.core.pagination import PageQuery
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.tracking import history, links, reporting_devices, views
from keelway.tracking.schemas import (
    CreatedTrackingLinkResponse,
    PositionReportPage,
    ReportingDeviceQuery,
    ReportingDeviceRequest,
    ReportingDeviceResponse,
    TrackingLinkPage,
    TrackingLinkRequest,
    TrackingResponse,
)
from keelway.voyages.access import get_followed_voyage

blueprint = APIBlueprint("tracking", __name__)


@blueprint.get("/voyages/<voyage_id>/tracking")
@require_permission(Permission.READ)
@blueprint.output(TrackingResponse)
def get_tracking(actor: Actor, voyage_id: str) -> TrackingResponse:
    return views.build_tracking(get_followed_voyage(actor, voyage_id))


@blueprint.get("/voyages/<voyage_id>/positions")
@require_permission(Permission.READ)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(PositionReportPage)
def list_positions(actor: Actor, voyage_id: str, query: PageQuery) -> PositionReportPage:
    return history.list_positions(actor, voyage_id, query)


@blueprint.get("/voyages/<voyage_id>/reporting-device")
@require_permission(Permission.OPERATE)
@blueprint.input(ReportingDeviceQuery, "query", arg_name="query")
@blueprint.output(ReportingDeviceResponse)
def get_reporting_device(
    actor: Actor, voyage_id: str, query: ReportingDeviceQuery
) -> ReportingDeviceResponse:
    return reporting_devices.get_reporting_device(actor, voyage_id, query.device_id)


@blueprint.post("/voyages/<voyage_id>/reporting-device/claim")
@require_permission(Permission.OPERATE)
@blueprint.input(ReportingDeviceRequest, arg_name="body")
@blueprint.output(ReportingDeviceResponse)
def claim_reporting(
    actor: Actor, voyage_id: str, body: ReportingDeviceRequest
) -> ReportingDeviceResponse:
    reporting_devices.claim_reporting(actor, voyage_id, body.device_id)
    return reporting_devices.get_reporting_device(actor, voyage_id, body.device_id)


@blueprint.post("/voyages/<voyage_id>/reporting-device/release")
@require_permission(Permission.OPERATE)
@blueprint.input(ReportingDeviceRequest, arg_name="body")
@blueprint.output(ReportingDeviceResponse)
def release_reporting(
    actor: Actor, voyage_id: str, body: ReportingDeviceRequest
) -> ReportingDeviceResponse:
    reporting_devices.release_reporting(actor, voyage_id, body.device_id)
    return reporting_devices.get_reporting_device(actor, voyage_id, body.device_id)


@blueprint.get("/voyages/<voyage_id>/tracking-links")
@require_permission(Permission.OPERATE)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(TrackingLinkPage)
def list_tracking_links(actor: Actor, voyage_id: str, query: PageQuery) -> TrackingLinkPage:
    return links.list_links(actor, voyage_id, query)


# It takes no idempotency key, because the stored response would contain the token.
@blueprint.post("/voyages/<voyage_id>/tracking-links")
@require_permission(Permission.OPERATE)
@blueprint.input(TrackingLinkRequest, arg_name="body")
@blueprint.output(CreatedTrackingLinkResponse, 201)
def create_tracking_link(
    actor: Actor, voyage_id: str, body: TrackingLinkRequest
) -> CreatedTrackingLinkResponse:
    return links.create_link(actor, voyage_id, body)


@blueprint.delete("/tracking-links/<link_id>")
@require_permission(Permission.OPERATE)
@blueprint.output({}, 204)
def revoke_tracking_link(actor: Actor, link_id: str) -> None:
    links.revoke_link(actor, link_id)
