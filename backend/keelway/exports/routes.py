from apiflask import APIBlueprint
from flask import Response

from keelway.core.csv_files import CSV_RESPONSES, build_csv_response
from keelway.exports import bookings, vessels
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

blueprint = APIBlueprint("exports", __name__)


@blueprint.get("/exports/vessels")
@require_permission(Permission.READ)
@blueprint.doc(responses=CSV_RESPONSES)
def export_vessels(actor: Actor) -> Response:
    return build_csv_response("fleet.csv", vessels.HEADER, vessels.list_vessel_rows(actor))


@blueprint.get("/exports/bookings")
@require_permission(Permission.READ)
@blueprint.doc(responses=CSV_RESPONSES)
def export_bookings(actor: Actor) -> Response:
    return build_csv_response("bookings.csv", bookings.HEADER, bookings.list_booking_rows(actor))
