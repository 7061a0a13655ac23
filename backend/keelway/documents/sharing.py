"""Shares a document with the other party of a booking."""

from functools import cache

from sqlalchemy import ColumnElement, and_, bindparam, case, delete, exists, or_, select

from keelway.bookings.access import get_visible_booking
from keelway.bookings.models import LIVE_STATUSES, Booking, BookingStatus
from keelway.core.columns import is_one_of
from keelway.core.database import db, get_entity
from keelway.core.errors import ConflictError, NotFoundError
from keelway.core.i18n import _
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.core.status_events import EntityType
from keelway.documents.access import get_document_for_action, lock_document_for_action
from keelway.documents.models import Document, DocumentEntityType, DocumentReader, DocumentShare
from keelway.documents.schemas import DocumentSharePage, DocumentShareResponse
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Permission

_SHAREABLE_STATUSES = LIVE_STATUSES | {BookingStatus.REQUESTED}
_BOOKING_COLUMNS = {
    DocumentEntityType.VESSEL: Booking.vessel_id,
    DocumentEntityType.VOYAGE: Booking.voyage_id,
    DocumentEntityType.CARGO_ORDER: Booking.cargo_order_id,
    DocumentEntityType.BOOKING: Booking.id,
}
_IS_SHIPPER = Booking.shipper_org_id == bindparam("org_id")
_COUNTERPARTY_ID = case((_IS_SHIPPER, Booking.carrier_org_id), else_=Booking.shipper_org_id)


def list_shares(actor: Actor, document_id: str, query: PageQuery) -> DocumentSharePage:
    """Return the bookings that the document is shared with, or can be shared with."""
    document = get_document_for_action(actor, document_id, "share")
    rows, next_cursor = _build_shares_statement(document.entity_type).fetch_page(
        query, document_id=document.id, org_id=document.org_id, entity_id=document.entity_id
    )
    items = [row[0] for row in rows]
    return DocumentSharePage(items=items, next_cursor=next_cursor)


def add_share(actor: Actor, document_id: str, booking_id: str) -> None:
    document = lock_document_for_action(actor, document_id, "share")
    booking = db.session.scalar(
        select(Booking).where(
            Booking.id == booking_id, _build_related_condition(document.entity_type)
        ),
        {"org_id": document.org_id, "entity_id": document.entity_id},
    )
    if booking is None:
        raise NotFoundError
    if db.session.get(DocumentShare, (document.id, booking.id)):
        return
    if booking.status not in _SHAREABLE_STATUSES:
        raise ConflictError("booking_ended", _("This booking was rejected or cancelled."))
    db.session.add(DocumentShare(document_id=document.id, booking_id=booking.id))
    recipient_id = booking.get_counterparty_id(actor.org_id)
    if db.session.get(DocumentReader, (recipient_id, document.id)) is None:
        db.session.add(DocumentReader(org_id=recipient_id, document_id=document.id))
        notify_members(recipient_id, Permission.READ, _build_notification(document, booking))


def remove_share(actor: Actor, document_id: str, booking_id: str) -> None:
    document = lock_document_for_action(actor, document_id, "share")
    recipient_id = get_visible_booking(actor, booking_id).get_counterparty_id(actor.org_id)
    db.session.execute(
        delete(DocumentShare).filter_by(document_id=document.id, booking_id=booking_id)
    )
    has_other_share = exists().where(
        DocumentShare.document_id == document.id,
        DocumentShare.booking_id == Booking.id,
        bindparam("recipient_id") == _COUNTERPARTY_ID,
    )
    parameters = {"org_id": document.org_id, "recipient_id": recipient_id}
    if not db.session.scalar(select(has_other_share), parameters):
        db.session.execute(
            delete(DocumentReader).filter_by(org_id=recipient_id, document_id=document.id)
        )


def _build_related_condition(entity_type: DocumentEntityType) -> ColumnElement[bool]:
    """Match the bookings of parameter `entity_id` that have parameter `org_id` as a party."""
    return and_(
        _BOOKING_COLUMNS[entity_type] == bindparam("entity_id"),
        or_(_IS_SHIPPER, Booking.carrier_org_id == bindparam("org_id")),
    )


@cache
def _build_shares_statement(entity_type: DocumentEntityType) -> PagedStatement:
    is_shared = exists().where(
        DocumentShare.document_id == bindparam("document_id"),
        DocumentShare.booking_id == Booking.id,
    )
    share = build_model_column(
        DocumentShareResponse,
        None,
        booking_id=Booking.id,
        booking_reference=Booking.reference,
        counterparty_name=Organization.name,
        is_shared=is_shared,
    )
    statement = (
        select(share)
        .join_from(Booking, Organization, Organization.id == _COUNTERPARTY_ID)
        .where(
            _build_related_condition(entity_type),
            or_(is_one_of(Booking.status, _SHAREABLE_STATUSES), is_shared),
        )
    )
    return PagedStatement(statement, Booking.id)


def _build_notification(document: Document, booking: Booking) -> NotificationContent:
    return NotificationContent(
        kind="document.shared",
        entity_type=EntityType.DOCUMENT,
        entity_id=document.id,
        title=_("Document shared with you"),
        body=_(
            "{organization} shared “{name}” on booking {reference}.",
            organization=get_entity(Organization, document.org_id).name,
            name=document.name,
            reference=booking.reference,
        ),
    )
