from apiflask import APIBlueprint

from keelway.accounts.access import Identity, require_session
from keelway.privacy import deletion, export
from keelway.privacy.schemas import DataExportResponse, DeletionPreviewResponse, DeletionRequest

blueprint = APIBlueprint("privacy", __name__)


@blueprint.get("/me/export")
@require_session
@blueprint.output(DataExportResponse)
def export_user_data(identity: Identity) -> DataExportResponse:
    return export.build_export(identity.user_id)


@blueprint.get("/me/deletion")
@require_session
@blueprint.output(DeletionPreviewResponse)
def preview_deletion(identity: Identity) -> DeletionPreviewResponse:
    return deletion.preview_deletion(identity.user_id)


@blueprint.post("/me/deletion")
@require_session
@blueprint.input(DeletionRequest, arg_name="body")
@blueprint.output({}, 204)
def request_deletion(identity: Identity, body: DeletionRequest) -> None:
    deletion.request_deletion(identity.user_id, body.successor_membership_ids)
