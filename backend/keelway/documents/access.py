"""Who may see, change and attach documents."""

from functools import cache

from sqlalchemy import ColumnElement, Select, and_, bindparam, select

from keelway.bookings.access import get_visible_booking
from keelway.cargo.models import CargoOrder
from keelway.core.database import AnyRow, db, get_entity, lock_entity
from keelway.core.errors import ConflictError, ForbiddenError, NotFoundError
from keelway.core.i18n import _
from keelway.documents.models import Document, DocumentEntityType, DocumentReader
from keelway.documents.schemas import DocumentAction
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor, check_permission
from keelway.organizations.models import Organization, VerificationStatus
from keelway.organizations.permissions import Permission
from keelway.voyages.access import get_followed_voyage


def build_visibility_condition(is_admin: bool) -> ColumnElement[bool]:
    """Return the condition that joins `Document` to the `DocumentReader` of parameter `org_id`."""
    condition = and_(
        DocumentReader.document_id == Document.id, DocumentReader.org_id == bindparam("org_id")
    )
    if is_admin:
        return condition
    return and_(condition, Document.entity_type != DocumentEntityType.ORGANIZATION)


def get_visible_document(actor: Actor, document_id: str) -> Document:
    statement = _build_visible_statement(actor.has_permission(Permission.ADMINISTER))
    document = db.session.scalar(statement, {"document_id": document_id, "org_id": actor.org_id})
    if document is None:
        raise NotFoundError
    return document


def list_allowed_actions(actor: Actor, document: Document | AnyRow) -> list[DocumentAction]:
    if document.org_id != actor.org_id or not actor.has_permission(Permission.OPERATE):
        return []
    if document.entity_type == DocumentEntityType.ORGANIZATION:
        organization = get_entity(Organization, document.org_id)
        return [] if document.is_approved or _is_under_review(organization) else ["edit", "delete"]
    return ["edit", "delete", "share"]


def get_document_for_action(actor: Actor, document_id: str, action: DocumentAction) -> Document:
    document = get_visible_document(actor, document_id)
    if document.org_id != actor.org_id:
        raise ForbiddenError(
            "not_document_owner", _("Only the organization that uploaded this can change it.")
        )
    if action == "share" and document.entity_type == DocumentEntityType.ORGANIZATION:
        raise ForbiddenError("document_not_shareable", _("Company documents can’t be shared."))
    return document


def lock_document_for_action(actor: Actor, document_id: str, action: DocumentAction) -> Document:
    document = get_document_for_action(actor, document_id, action)
    if document.entity_type == DocumentEntityType.ORGANIZATION:
        _lock_and_check_not_under_review(document.org_id)
    lock_entity(Document, document.id)
    if document.is_approved:
        raise ConflictError(
            "document_approved",
            _("Your verification was approved with this document, so it stays on file."),
        )
    return document


def check_attachable(actor: Actor, entity_type: DocumentEntityType, entity_id: str) -> None:
    """Raise unless `actor` may attach a document to the entity."""
    match entity_type:
        case DocumentEntityType.BOOKING:
            get_visible_booking(actor, entity_id)
        case DocumentEntityType.VOYAGE:
            get_followed_voyage(actor, entity_id)
        case DocumentEntityType.VESSEL:
            _check_owner(actor, get_entity(Vessel, entity_id).org_id)
        case DocumentEntityType.CARGO_ORDER:
            _check_owner(actor, get_entity(CargoOrder, entity_id).org_id)
        case DocumentEntityType.ORGANIZATION:
            check_permission(actor, Permission.ADMINISTER)
            _check_owner(actor, entity_id)
            _lock_and_check_not_under_review(entity_id)


def _is_under_review(organization: Organization) -> bool:
    return organization.verification_status == VerificationStatus.PENDING


def _lock_and_check_not_under_review(org_id: str) -> None:
    if _is_under_review(lock_entity(Organization, org_id)):
        raise ConflictError(
            "under_review", _("Company documents can’t change while they’re under review.")
        )


def _check_owner(actor: Actor, owner_org_id: str) -> None:
    if owner_org_id != actor.org_id:
        raise NotFoundError


@cache
def _build_visible_statement(is_admin: bool) -> Select[Document]:
    return select(Document).where(
        Document.id == bindparam("document_id"), build_visibility_condition(is_admin)
    )
