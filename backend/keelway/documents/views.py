"""Lists and searches the documents that an organization owns or has received."""

from typing import Any

from sqlalchemy import ColumnElement, Row, Select, case, exists, func, or_, select
from sqlalchemy.orm import selectinload

from keelway.accounts.models import User
from keelway.bookings.models import Booking
from keelway.cargo.models import CargoOrder
from keelway.core.database import db
from keelway.core.errors import NotFoundError
from keelway.core.pagination import fetch_page
from keelway.documents.access import build_visibility_condition, list_allowed_actions
from keelway.documents.models import (
    Document,
    DocumentEntityType,
    DocumentReader,
    DocumentShare,
    DocumentTag,
)
from keelway.documents.names import build_file_name
from keelway.documents.preview_tokens import build_preview_path
from keelway.documents.schemas import (
    DocumentPage,
    DocumentQuery,
    DocumentResponse,
    DocumentScopeQuery,
    DocumentSummaryResponse,
)
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.voyages.models import Voyage

MAX_SUMMARY_TAG_COUNT = 30

_ENTITY_NAME_STATEMENTS = {
    DocumentEntityType.VESSEL: select(Vessel.name).where(Vessel.id == Document.entity_id),
    DocumentEntityType.VOYAGE: select(Vessel.name).where(
        Voyage.id == Document.entity_id, Vessel.id == Voyage.vessel_id
    ),
    DocumentEntityType.CARGO_ORDER: select(CargoOrder.commodity).where(
        CargoOrder.id == Document.entity_id
    ),
    DocumentEntityType.BOOKING: select(Booking.reference).where(Booking.id == Document.entity_id),
}
_ENTITY_NAME = case(
    *(
        (Document.entity_type == entity_type, statement.scalar_subquery())
        for entity_type, statement in _ENTITY_NAME_STATEMENTS.items()
    ),
    else_=Organization.name,
)
_DOCUMENT_STATEMENT = (
    select(
        Document,
        Organization.name.label("org_name"),
        User.display_name,
        _ENTITY_NAME.label("entity_name"),
        exists().where(DocumentShare.document_id == Document.id).label("is_shared"),
    )
    .join(Organization, Organization.id == Document.org_id)
    .join(User, User.id == Document.uploaded_by)
    .options(selectinload(Document.tags))
)


def list_documents(actor: Actor, query: DocumentQuery) -> DocumentPage:
    statement = _select_visible_documents(actor).where(*_build_scope_conditions(query))
    for word in (query.query or "").split():
        statement = statement.where(
            or_(
                Document.name.contains(word, autoescape=True),
                Document.tags.any(DocumentTag.name.contains(word, autoescape=True)),
            )
        )
    if query.tag:
        statement = statement.where(Document.tags.any(DocumentTag.name == query.tag))
    rows, next_cursor = fetch_page(statement, query, DocumentReader.document_id)
    return DocumentPage(
        items=[_build_response(actor, row) for row in rows], next_cursor=next_cursor
    )


def get_document_response(actor: Actor, document_id: str) -> DocumentResponse:
    statement = _select_visible_documents(actor).where(Document.id == document_id)
    row = db.session.execute(statement).first()
    if row is None:
        raise NotFoundError
    return _build_response(actor, row)


def summarize_documents(actor: Actor, scope: DocumentScopeQuery) -> DocumentSummaryResponse:
    conditions = [build_visibility_condition(actor), *_build_scope_conditions(scope)]
    tags = db.session.scalars(
        select(DocumentTag.name)
        .where(DocumentTag.document_id == Document.id, *conditions)
        .group_by(DocumentTag.name)
        .order_by(func.count().desc(), DocumentTag.name)
        .limit(MAX_SUMMARY_TAG_COUNT)
    ).all()
    count_statement = select(func.count(Document.id)).where(*conditions)
    return DocumentSummaryResponse(
        document_count=db.session.execute(count_statement).scalar_one(), tags=list(tags)
    )


def list_company_documents(org_id: str) -> list[Document]:
    """Return the documents for verification, oldest first. The caller authorizes the read."""
    statement = select(Document).filter_by(
        entity_type=DocumentEntityType.ORGANIZATION, entity_id=org_id
    )
    return list(db.session.scalars(statement.order_by(Document.id)))


def _select_visible_documents(actor: Actor) -> Select[*tuple[Any, ...]]:
    return _DOCUMENT_STATEMENT.join(DocumentReader, build_visibility_condition(actor))


def _build_scope_conditions(scope: DocumentScopeQuery) -> list[ColumnElement[bool]]:
    if scope.entity_id is None:
        return [Document.entity_type == scope.entity_type] if scope.entity_type else []
    is_attached = Document.entity_id == scope.entity_id
    match scope.entity_type:
        case DocumentEntityType.BOOKING:
            shared_ids = select(DocumentShare.document_id).filter_by(booking_id=scope.entity_id)
            return [or_(is_attached, Document.id.in_(shared_ids))]
        case DocumentEntityType.VOYAGE:
            booking_ids = select(Booking.id).filter_by(voyage_id=scope.entity_id)
        case DocumentEntityType.CARGO_ORDER:
            booking_ids = select(Booking.id).filter_by(cargo_order_id=scope.entity_id)
        case _:
            return [is_attached]
    return [or_(is_attached, Document.entity_id.in_(booking_ids))]


def _build_response(actor: Actor, row: Row[*tuple[Any, ...]]) -> DocumentResponse:
    document: Document = row[0]
    is_own = document.org_id == actor.org_id
    return DocumentResponse(
        id=document.id,
        org_id=document.org_id,
        org_name=row.org_name,
        entity_type=document.entity_type,
        entity_id=document.entity_id,
        entity_name=row.entity_name,
        name=document.name,
        file_name=build_file_name(document),
        mime=document.mime,
        size_bytes=document.size_bytes,
        tags=[tag.name for tag in document.tags],
        uploaded_by=document.uploaded_by if is_own else None,
        uploaded_by_name=row.display_name if is_own else None,
        uploaded_at=document.uploaded_at,
        page_count=document.page_count,
        preview_error=document.preview_error,
        preview_path=None if document.preview_error else build_preview_path(actor, document.id),
        is_shared=row.is_shared,
        allowed_actions=list_allowed_actions(actor, document),
    )
