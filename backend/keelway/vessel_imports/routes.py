from apiflask import APIBlueprint
from flask import request

from keelway.core.i18n import get_request_language
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.vessel_imports import service
from keelway.vessel_imports.schemas import VesselImportForm, VesselImportResponse

# For the multipart boundaries and the other form fields.
FORM_OVERHEAD_BYTES = 2**19

blueprint = APIBlueprint("vessel_imports", __name__)


@blueprint.before_request
def set_body_limit() -> None:
    request.max_content_length = service.MAX_FILE_BYTES + FORM_OVERHEAD_BYTES


@blueprint.post("/vessel-imports")
@require_permission(Permission.TRADE)
@blueprint.input(VesselImportForm, "files", arg_name="form")
@blueprint.output(VesselImportResponse)
def import_vessels(actor: Actor, form: VesselImportForm) -> VesselImportResponse:
    return service.import_vessels(actor, form, get_request_language())
