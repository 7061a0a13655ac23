"""Lists and searches the documents that an organization owns or has received."""

from functools import cache, lru_cache
from typing import NamedTuple

from sqlalchemy import JSON, ColumnElement, bindparam, case, exists, func, or_, select

from keelway.accounts.models import User
from keelway.bookings.models import Booking
from keelway.cargo.models import CargoOrder
from keelway.core.database import AnyRow, db, fetch_row, fetch_rows
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import AnySelect, Details, PagedStatement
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
from keelway.organizations.permissions import Permission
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
_TAGS = select(
    func.json_arrayagg(func.json_array(DocumentTag.position, DocumentTag.name), type_=JSON)
).where(DocumentTag.document_id == Document.id)
_RESPONSE = build_model_column(
    DocumentResponse,
    Document,
    org_name=Organization.name,
    entity_name=_ENTITY_NAME,
    uploaded_by_name=User.display_name,
    tags=func.json_array(),
    is_shared=exists().where(DocumentShare.document_id == Document.id),
)
_DOCUMENTS = (
    select(
        _RESPONSE.label("response"),
        _TAGS.label("tags"),
        Document.org_id,
        Document.entity_type,
        Document.is_approved,
    )
    .join_from(Document, Organization, Organization.id == Document.org_id)
    .join(User, User.id == Document.uploaded_by)
)


class _Scope(NamedTuple):
    """What decides the conditions of a list. They take the parameters `org_id` and `entity_id`."""

    is_admin: bool
    entity_type: DocumentEntityType | None
    has_entity_id: bool


def list_documents(actor: Actor, query: DocumentQuery) -> DocumentPage:
    statement = _build_list_statement(_get_scope(actor, query), query.query or "", query.tag)
    rows, next_cursor = statement.fetch_page(query, org_id=actor.org_id, entity_id=query.entity_id)
    return DocumentPage(
        items=[_build_response(actor, row) for row in rows], next_cursor=next_cursor
    )


def get_document_response(actor: Actor, document_id: str) -> DocumentResponse:
    statement = _build_detail_statement(actor.has_permission(Permission.ADMINISTER))
    return _build_response(
        actor, fetch_row(statement, org_id=actor.org_id, document_id=document_id)
    )


def summarize_documents(actor: Actor, scope: DocumentScopeQuery) -> DocumentSummaryResponse:
    count_statement, tags_statement = _build_summary_statements(_get_scope(actor, scope))
    parameters = {"org_id": actor.org_id, "entity_id": scope.entity_id}
    return DocumentSummaryResponse(
        document_count=fetch_row(count_statement, **parameters)[0],
        tags=[row.name for row in fetch_rows(tags_statement, **parameters)],
    )


def list_company_documents(org_id: str) -> list[Document]:
    """Return the documents for verification, oldest first. The caller authorizes the read."""
    statement = select(Document).filter_by(
        entity_type=DocumentEntityType.ORGANIZATION, entity_id=org_id
    )
    return list(db.session.scalars(statement.order_by(Document.id)))


def _get_scope(actor: Actor, query: DocumentScopeQuery) -> _Scope:
    is_admin = actor.has_permission(Permission.ADMINISTER)
    return _Scope(is_admin, query.entity_type, query.entity_id is not None)


@lru_cache(maxsize=128)
def _build_list_statement(scope: _Scope, text: str, tag: str | None) -> PagedStatement:
    statement = select().where(
        build_visibility_condition(scope.is_admin), *_build_scope_conditions(scope)
    )
    for word in text.split():
        statement = statement.where(
            or_(
                Document.name.contains(word, autoescape=True),
                Document.tags.any(DocumentTag.name.contains(word, autoescape=True)),
            )
        )
    if tag:
        statement = statement.where(Document.tags.any(DocumentTag.name == tag))
    return PagedStatement(
        statement, DocumentReader.document_id, details=Details(_DOCUMENTS, Document.id)
    )


@cache
def _build_detail_statement(is_admin: bool) -> AnySelect:
    statement = _DOCUMENTS.join(DocumentReader, build_visibility_condition(is_admin))
    return statement.where(Document.id == bindparam("document_id"))


@cache
def _build_summary_statements(scope: _Scope) -> tuple[AnySelect, AnySelect]:
    """Return the statements for the count of documents and for their most frequent tags."""
    conditions = [build_visibility_condition(scope.is_admin), *_build_scope_conditions(scope)]
    return (
        select(func.count(Document.id)).where(*conditions),
        select(DocumentTag.name)
        .where(DocumentTag.document_id == Document.id, *conditions)
        .group_by(DocumentTag.name)
        .order_by(func.count().desc(), DocumentTag.name)
        .limit(MAX_SUMMARY_TAG_COUNT),
    )


def _build_scope_conditions(scope: _Scope) -> list[ColumnElement[bool]]:
    if not scope.has_entity_id:
        return [Document.entity_type == scope.entity_type] if scope.entity_type else []
    entity_id = bindparam("entity_id", type_=Document.entity_id.type)
    is_attached = Document.entity_id == entity_id
    match scope.entity_type:
        case DocumentEntityType.BOOKING:
            shared_ids = select(DocumentShare.document_id).filter_by(booking_id=entity_id)
            return [or_(is_attached, Document.id.in_(shared_ids))]
        case DocumentEntityType.VOYAGE:
            booking_ids = select(Booking.id).filter_by(voyage_id=entity_id)
        case DocumentEntityType.CARGO_ORDER:
            booking_ids = select(Booking.id).filter_by(cargo_order_id=entity_id)
        case _:
            return [is_attached]
    return [or_(is_attached, Document.entity_id.in_(booking_ids))]


def _build_response(actor: Actor, row: AnyRow) -> DocumentResponse:
    document: DocumentResponse = row.response
    document.file_name = build_file_name(document)
    document.tags = [name for _position, name in sorted(row.tags or [])]
    document.allowed_actions = list_allowed_actions(actor, row)
    if not document.preview_error:
        document.preview_path = build_preview_path(actor, document.id)
    if document.org_id != actor.org_id:
        document.uploaded_by = document.uploaded_by_name = None
    return document
