"""Replaces a user's name and address where they were typed into, or copied into, other text.

A name is neither unique nor verified, so only text that concerns the user's organizations changes.
"""

import json
import re
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, or_, select, union

from keelway.accounts.models import User
from keelway.back_office.models import Decision
from keelway.bookings.models import Booking, BookingParty
from keelway.core.database import db
from keelway.core.idempotency import IdempotencyRecord
from keelway.core.outbox import OutboxMessage
from keelway.documents.models import Document, DocumentTag, ShareLink
from keelway.enquiries.models import EnquiryMessage, EnquiryParty, Quote
from keelway.notifications.models import Notification
from keelway.organizations.models import Membership
from keelway.privacy.references import ModelColumn
from keelway.settlement.models import FreightStatement, StatementEvent
from keelway.sof.models import SofEntry
from keelway.tracking.models import TrackingLink
from keelway.verification.models import VerificationSubmission
from keelway.voyages.models import VoyageParty
from keelway.wallet.models import Transaction

REPLACEMENT = "[…]"
# Latin letters and digits only: Chinese has no spaces between words.
_WORD_CHARACTER = "[0-9A-Za-zÀ-ɏ]"


def redact_mentions(user: User) -> None:
    terms = _list_search_terms(user)
    for column, scope in _list_text_columns(user.id):
        # A display name is chosen freely, so redacting it would let a party delete a clause.
        is_contract_text = column is Quote.terms or column is Booking.other_terms
        _redact_column(column, [user.email] if is_contract_text else terms, scope)

    pattern = _compile_pattern(terms)
    # Deleting another user's record would let their retried request run twice.
    escaped_terms = [json.dumps(term)[1:-1] for term in terms]
    for record in _lock_matching_rows(IdempotencyRecord.response_body, terms + escaped_terms):
        record.response_body = json.dumps(_redact_json(json.loads(record.response_body), pattern))
    for message in db.session.scalars(select(OutboxMessage).with_for_update()).all():
        message.payload = _redact_json(message.payload, pattern)


def _redact_column(column: ModelColumn, terms: list[str], scope: ColumnElement[bool]) -> None:
    pattern = _compile_pattern(terms)
    max_length = getattr(column.type, "length", None)
    for row in _lock_matching_rows(column, terms, scope):
        redacted_text = pattern.sub(REPLACEMENT, getattr(row, column.key))
        setattr(row, column.key, redacted_text[:max_length])


def _compile_pattern(terms: list[str]) -> re.Pattern[str]:
    alternatives = "|".join(map(re.escape, terms))
    return re.compile(
        f"(?<!{_WORD_CHARACTER})(?:{alternatives})(?!{_WORD_CHARACTER})", re.IGNORECASE
    )


def _list_search_terms(user: User) -> list[str]:
    """A name of one Latin word, such as "Santos", is as likely to mean a port or a vessel."""
    name = user.display_name
    is_distinctive = len(name) > 1 and not re.fullmatch(f"{_WORD_CHARACTER}+", name)
    return [user.email, name] if is_distinctive else [user.email]


def _list_text_columns(user_id: str) -> list[tuple[ModelColumn, ColumnElement[bool]]]:
    """Return each free-text column, with the condition that selects the rows in scope."""
    org_ids = db.session.scalars(
        union(
            select(Membership.org_id).filter_by(user_id=user_id),
            select(Decision.org_id).filter_by(reviewer_id=user_id),
        )
    ).all()
    enquiry_ids = select(EnquiryParty.enquiry_id).where(EnquiryParty.org_id.in_(org_ids))
    booking_ids = select(BookingParty.booking_id).where(BookingParty.org_id.in_(org_ids))
    voyage_ids = select(VoyageParty.voyage_id).where(VoyageParty.org_id.in_(org_ids))
    document_ids = select(Document.id).where(Document.org_id.in_(org_ids))
    statement_ids = select(FreightStatement.id).where(FreightStatement.booking_id.in_(booking_ids))
    counterparty_ids = union(
        select(EnquiryParty.counterparty_id).where(EnquiryParty.org_id.in_(org_ids)),
        select(BookingParty.org_id).where(BookingParty.booking_id.in_(booking_ids)),
    )
    is_related_notification = or_(
        Notification.org_id.in_(org_ids), Notification.org_id.in_(counterparty_ids)
    )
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


def _lock_matching_rows(
    column: ModelColumn, terms: list[str], *conditions: ColumnElement[bool]
) -> Sequence[Any]:
    has_term = or_(*(column.icontains(term, autoescape=True) for term in terms))
    statement = select(column.class_).where(has_term, *conditions).with_for_update()
    return db.session.scalars(statement).unique().all()


def _redact_json(value: Any, pattern: re.Pattern[str]) -> Any:
    match value:
        case str():
            return pattern.sub(REPLACEMENT, value)
        case list():
            return [_redact_json(item, pattern) for item in value]
        case dict():
            return {key: _redact_json(item, pattern) for key, item in value.items()}
        case _:
            return value
