"""The inbox and sent lists, read as columns in one statement."""

from typing import Any

from sqlalchemy import Select, and_, func, select
from sqlalchemy.orm import Bundle

from keelway.cargo.models import CargoOrder
from keelway.core.clock import get_now
from keelway.core.pagination import fetch_page
from keelway.enquiries.models import (
    Enquiry,
    EnquiryMessage,
    EnquiryParty,
    EnquiryUnreadCount,
    Quote,
)
from keelway.enquiries.notifications import PREVIEW_LENGTH
from keelway.enquiries.schemas import EnquiryPage, EnquiryQuery, EnquirySummary
from keelway.enquiries.unread import UNREAD_JOIN_CONDITION
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization, VerificationStatus

_SUMMARY_STATEMENT: Select[*tuple[Any, ...]] = (
    select(
        Enquiry.id,
        Enquiry.status,
        Enquiry.booking_id,
        Bundle(
            "counterparty",
            Organization.id,
            Organization.name,
            Organization.type,
            Organization.country,
            (Organization.verification_status == VerificationStatus.VERIFIED).label("is_verified"),
        ),
        Vessel.name.label("vessel_name"),
        CargoOrder.commodity,
        CargoOrder.quantity_t,
        Quote.rate,
        Quote.currency,
        EnquiryMessage.kind.label("last_message_kind"),
        func.left(EnquiryMessage.text, PREVIEW_LENGTH).label("last_message_text"),
        EnquiryMessage.sent_at.label("last_message_at"),
        (EnquiryMessage.org_id == EnquiryParty.org_id).label("is_last_message_own"),
        func.coalesce(EnquiryUnreadCount.unread_count, 0).label("unread_count"),
    )
    .select_from(EnquiryParty)
    # Outer joins make the optimizer start with the index of `enquiry_parties`.
    .outerjoin(Enquiry, Enquiry.id == EnquiryParty.enquiry_id)
    .outerjoin(Organization, Organization.id == EnquiryParty.counterparty_id)
    .outerjoin(EnquiryMessage, EnquiryMessage.id == EnquiryParty.last_message_id)
    .outerjoin(Vessel, Vessel.id == Enquiry.vessel_id)
    .outerjoin(CargoOrder, CargoOrder.id == Enquiry.cargo_order_id)
    .outerjoin(Quote, Quote.id == Enquiry.latest_quote_id)
)


def list_enquiries(actor: Actor, query: EnquiryQuery) -> EnquiryPage:
    """List one box, with the most recent message first."""
    is_awaiting_answer = func.coalesce(EnquiryParty.answer_due_at > get_now(), False)
    is_own_count = and_(UNREAD_JOIN_CONDITION, EnquiryUnreadCount.user_id == actor.user_id)
    statement = (
        _SUMMARY_STATEMENT.add_columns(is_awaiting_answer.label("is_awaiting_answer"))
        .outerjoin(EnquiryUnreadCount, is_own_count)
        .where(EnquiryParty.org_id == actor.org_id, EnquiryParty.box == query.box)
    )
    rows, next_cursor = fetch_page(statement, query, EnquiryParty.last_message_id)
    items = [EnquirySummary.model_validate(row._asdict()) for row in rows]
    return EnquiryPage(items=items, next_cursor=next_cursor)
