"""The inbox and sent lists, read in one statement."""

from sqlalchemy import and_, bindparam, func, select

from keelway.cargo.models import CargoOrder
from keelway.core.columns import NOW
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement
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
from keelway.organizations.models import Organization
from keelway.organizations.schemas import OrganizationSummary

_SUMMARY = build_model_column(
    EnquirySummary,
    Enquiry,
    counterparty=build_model_column(OrganizationSummary, Organization),
    vessel_name=Vessel.name,
    commodity=CargoOrder.commodity,
    quantity_t=CargoOrder.quantity_t,
    rate=Quote.rate,
    currency=Quote.currency,
    last_message_kind=EnquiryMessage.kind,
    last_message_text=func.left(EnquiryMessage.text, PREVIEW_LENGTH),
    last_message_at=EnquiryMessage.sent_at,
    is_last_message_own=EnquiryMessage.org_id == EnquiryParty.org_id,
    is_awaiting_answer=func.coalesce(EnquiryParty.answer_due_at > NOW, False),
    unread_count=func.coalesce(EnquiryUnreadCount.unread_count, 0),
)
_LIST_STATEMENT = PagedStatement(
    select(_SUMMARY)
    .select_from(EnquiryParty)
    # Outer joins make the optimizer start with the index of `enquiry_parties`.
    .outerjoin(Enquiry, Enquiry.id == EnquiryParty.enquiry_id)
    .outerjoin(Organization, Organization.id == EnquiryParty.counterparty_id)
    .outerjoin(EnquiryMessage, EnquiryMessage.id == EnquiryParty.last_message_id)
    .outerjoin(Vessel, Vessel.id == Enquiry.vessel_id)
    .outerjoin(CargoOrder, CargoOrder.id == Enquiry.cargo_order_id)
    .outerjoin(Quote, Quote.id == Enquiry.latest_quote_id)
    .outerjoin(
        EnquiryUnreadCount,
        and_(UNREAD_JOIN_CONDITION, EnquiryUnreadCount.user_id == bindparam("user_id")),
    )
    .where(EnquiryParty.org_id == bindparam("org_id"), EnquiryParty.box == bindparam("box")),
    EnquiryParty.last_message_id,
)


def list_enquiries(actor: Actor, query: EnquiryQuery) -> EnquiryPage:
    """List one box, with the most recent message first."""
    rows, next_cursor = _LIST_STATEMENT.fetch_page(
        query, user_id=actor.user_id, org_id=actor.org_id, box=query.box
    )
    return EnquiryPage(items=[row[0] for row in rows], next_cursor=next_cursor)
