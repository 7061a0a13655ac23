from typing import Any, BinaryIO, cast

from apiflask import APIBlueprint
from flask import Response, request

from keelway.core.pagination import PageQuery
from keelway.documents import editing, links, sharing, views
from keelway.documents.access import get_visible_document, lock_document_for_action
from keelway.documents.files import build_content_response
from keelway.documents.inspection import MAX_FILE_BYTES
from keelway.documents.models import DocumentMime
from keelway.documents.schemas import (
    CreatedShareLinkResponse,
    DocumentForm,
    DocumentPage,
    DocumentPatch,
    DocumentQuery,
    DocumentResponse,
    DocumentScopeQuery,
    DocumentSharePage,
    DocumentSummaryResponse,
    ShareLinkPage,
    ShareLinkRequest,
)
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission

# For the multipart boundaries and the other form fields.
FORM_OVERHEAD_BYTES = 2**16
CONTENT_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {
        "description": "The stored file",
        "content": {
            mime.value: {"schema": {"type": "string", "format": "binary"}} for mime in DocumentMime
        },
    }
}

blueprint = APIBlueprint("documents", __name__)


@blueprint.before_request
def set_upload_limit() -> None:
    """Make Werkzeug stop reading at the limit, with or without a Content-Length."""
    if request.endpoint == "documents.upload_document":
        request.max_content_length = MAX_FILE_BYTES + FORM_OVERHEAD_BYTES


@blueprint.post("/documents")
@require_permission(Permission.OPERATE)
@blueprint.input(DocumentForm, "files", arg_name="form")
@blueprint.output(DocumentResponse, 201)
def upload_document(actor: Actor, form: DocumentForm) -> DocumentResponse:
    document = editing.create_document(
        actor,
        form.entity_type,
        form.entity_id,
        name=form.name or form.file.filename or "",
        content=cast(BinaryIO, form.file.stream),
        upload_id=form.upload_id,
    )
    return views.get_document_response(actor, document.id)


@blueprint.get("/documents")
@require_permission(Permission.READ)
@blueprint.input(DocumentQuery, "query", arg_name="query")
@blueprint.output(DocumentPage)
def list_documents(actor: Actor, query: DocumentQuery) -> DocumentPage:
    return views.list_documents(actor, query)


@blueprint.get("/documents/summary")
@require_permission(Permission.READ)
@blueprint.input(DocumentScopeQuery, "query", arg_name="query")
@blueprint.output(DocumentSummaryResponse)
def summarize_documents(actor: Actor, query: DocumentScopeQuery) -> DocumentSummaryResponse:
    return views.summarize_documents(actor, query)


@blueprint.get("/documents/<document_id>")
@require_permission(Permission.READ)
@blueprint.output(DocumentResponse)
def get_document(actor: Actor, document_id: str) -> DocumentResponse:
    return views.get_document_response(actor, document_id)


@blueprint.get("/documents/<document_id>/content")
@require_permission(Permission.READ)
@blueprint.doc(responses=CONTENT_RESPONSES)
def download_document(actor: Actor, document_id: str) -> Response:
    return build_content_response(get_visible_document(actor, document_id))


@blueprint.patch("/documents/<document_id>")
@require_permission(Permission.OPERATE)
@blueprint.input(DocumentPatch, arg_name="body")
@blueprint.output(DocumentResponse)
def update_document(actor: Actor, document_id: str, body: DocumentPatch) -> DocumentResponse:
    return views.get_document_response(actor, editing.update_document(actor, document_id, body).id)


@blueprint.delete("/documents/<document_id>")
@require_permission(Permission.OPERATE)
@blueprint.output({}, 204)
def delete_document(actor: Actor, document_id: str) -> None:
    editing.delete_document(lock_document_for_action(actor, document_id, "delete"))


@blueprint.get("/documents/<document_id>/shares")
@require_permission(Permission.OPERATE)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(DocumentSharePage)
def list_shares(actor: Actor, document_id: str, query: PageQuery) -> DocumentSharePage:
    return sharing.list_shares(actor, document_id, query)


@blueprint.put("/documents/<document_id>/shares/<booking_id>")
@require_permission(Permission.OPERATE)
@blueprint.output({}, 204)
def add_share(actor: Actor, document_id: str, booking_id: str) -> None:
    sharing.add_share(actor, document_id, booking_id)


@blueprint.delete("/documents/<document_id>/shares/<booking_id>")
@require_permission(Permission.OPERATE)
@blueprint.output({}, 204)
def remove_share(actor: Actor, document_id: str, booking_id: str) -> None:
    sharing.remove_share(actor, document_id, booking_id)


@blueprint.post("/documents/<document_id>/share-links")
@require_permission(Permission.OPERATE)
@blueprint.input(ShareLinkRequest, arg_name="body")
@blueprint.output(CreatedShareLinkResponse, 201)
def create_share_link(
    actor: Actor, document_id: str, body: ShareLinkRequest
) -> CreatedShareLinkResponse:
    return links.create_share_link(actor, document_id, body)


@blueprint.get("/documents/<document_id>/share-links")
@require_permission(Permission.OPERATE)
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(ShareLinkPage)
def list_share_links(actor: Actor, document_id: str, query: PageQuery) -> ShareLinkPage:
    return links.list_share_links(actor, document_id, query)


@blueprint.delete("/share-links/<link_id>")
@require_permission(Permission.OPERATE)
@blueprint.output({}, 204)
def revoke_share_link(actor: Actor, link_id: str) -> None:
    links.revoke_share_link(actor, link_id)
