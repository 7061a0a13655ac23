"""The columns that hold text which users typed, or which quotes it."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, Select, or_, select, union

from keelway.back_office.models import Decision
from keelway.bookings.models import Booking, BookingParty
from keelway.documents.models import Document, DocumentTag, ShareLink
from keelway.enquiries.models import EnquiryMessage, EnquiryParty, Quote
from keelway.notifications.models import Notification
from keelway.privacy.references import ModelColumn
from keelway.settlement.models import FreightStatement, StatementEvent
from keelway.sof.models import SofEntry
from keelway.tracking.models import TrackingLink
from keelway.verification.models import VerificationSubmission
from keelway.voyages.models import VoyageParty
from keelway.wallet.models import Transaction


def list_text_columns(org_ids: Sequence[str]) -> list[tuple[ModelColumn, ColumnElement[bool]]]:
    """Return each free-text column, with the condition that selects the rows in scope."""
    enquiry_ids = select(EnquiryParty.enquiry_id).where(EnquiryParty.org_id.in_(org_ids))
    booking_ids = _select_booking_ids(org_ids)
    voyage_ids = select(VoyageParty.voyage_id).where(VoyageParty.org_id.in_(org_ids))
    document_ids = select(Document.id).where(Document.org_id.in_(org_ids))
    statement_ids = select(FreightStatement.id).where(FreightStatement.booking_id.in_(booking_ids))
    is_related_notification = is_organization_or_counterparty(Notification.org_id, org_ids)
    return [
        (Notification.title, is_related_notification),
        (Notification.body, is_related_notification),
        (EnquiryMessage.text, EnquiryMessage.enquiry_id.in_(enquiry_ids)),
        (Quote.terms, Quote.enquiry_id.in_(enquiry_ids)),
        (Booking.other_terms, Booking.id.in_(booking_ids)),
        (Booking.remark, Booking.id.in_(booking_ids)),
        (StatementEvent.remark, StatementEvent.statement_id.in_(statement_ids)),
        (SofEntry.remark, SofEntry.voyage_id.in_(voyage_ids)),
        (TrackingLink.label, TrackingLink.voyage_id.in_(voyage_ids)),
        (Document.name, Document.org_id.in_(org_ids)),
        (DocumentTag.name, DocumentTag.document_id.in_(document_ids)),
        (ShareLink.label, ShareLink.document_id.in_(document_ids)),
        (Transaction.account_name, Transaction.org_id.in_(org_ids)),
        (Transaction.rejection_reason, Transaction.org_id.in_(org_ids)),
        (VerificationSubmission.rejection_reason, VerificationSubmission.org_id.in_(org_ids)),
        (Decision.reason, Decision.org_id.in_(org_ids)),
    ]


def is_organization_or_counterparty(
    column: ModelColumn, org_ids: Sequence[str]
) -> ColumnElement[bool]:
    """Match `org_ids`, and the other parties to their enquiries and bookings."""
    counterparty_ids = union(
        select(EnquiryParty.counterparty_id).where(EnquiryParty.org_id.in_(org_ids)),
        select(BookingParty.org_id).where(
            BookingParty.booking_id.in_(_select_booking_ids(org_ids))
        ),
    )
    return or_(column.in_(org_ids), column.in_(counterparty_ids))


def _select_booking_ids(org_ids: Sequence[str]) -> Select[str]:
    return select(BookingParty.booking_id).where(BookingParty.org_id.in_(org_ids))
