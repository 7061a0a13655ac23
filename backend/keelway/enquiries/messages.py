"""Every change to an enquiry appends a message, which also informs the counterparty."""

from sqlalchemy import Boolean, and_, bindparam, select, update

from keelway.accounts.models import User
from keelway.core.database import execute_statement, insert_entity
from keelway.core.sockets import enqueue_socket_event, get_organization_room
from keelway.enquiries.access import EnquiryAction, lock_enquiry_for_action
from keelway.enquiries.models import (
    Enquiry,
    EnquiryMessage,
    EnquiryMessageKind,
    EnquiryParty,
    EnquiryStatus,
    Quote,
)
from keelway.enquiries.notifications import notify_counterparty
from keelway.enquiries.schemas import EnquiryMessageResponse
from keelway.enquiries.transitions import change_enquiry_status
from keelway.enquiries.unread import clear_unread_count, increment_unread_counts
from keelway.enquiries.views import build_message_response
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization

_PARTIES_STATEMENT = (
    update(EnquiryParty)
    .where(EnquiryParty.enquiry_id == bindparam("id"))
    .values(
        last_message_id=bindparam("message_id"),
        is_unanswered=and_(
            EnquiryParty.is_unanswered,
            EnquiryParty.org_id != bindparam("sender_id"),
            bindparam("is_open", type_=Boolean),
        ),
    )
)
_NAMES_STATEMENT = select(
    select(User.display_name).filter_by(id=bindparam("user_id")).label("author"),
    select(Organization.name).filter_by(id=bindparam("org_id")).label("sender"),
    select(Vessel.name).filter_by(id=bindparam("vessel_id")).label("vessel"),
)


def send_message(actor: Actor, enquiry_id: str, text: str) -> EnquiryMessageResponse:
    enquiry = lock_enquiry_for_action(actor, enquiry_id, EnquiryAction.MESSAGE)
    return append_message(actor, enquiry, EnquiryMessageKind.TEXT, text)


def decline_enquiry(actor: Actor, enquiry_id: str) -> None:
    enquiry = lock_enquiry_for_action(actor, enquiry_id, EnquiryAction.DECLINE)
    change_enquiry_status(actor, enquiry, EnquiryStatus.DECLINED)
    append_message(actor, enquiry, EnquiryMessageKind.DECLINED)


def close_enquiry(actor: Actor, enquiry_id: str) -> None:
    enquiry = lock_enquiry_for_action(actor, enquiry_id, EnquiryAction.CLOSE)
    change_enquiry_status(actor, enquiry, EnquiryStatus.CLOSED)
    append_message(actor, enquiry, EnquiryMessageKind.CLOSED)


def append_message(
    actor: Actor,
    enquiry: Enquiry,
    kind: EnquiryMessageKind,
    text: str = "",
    quote: Quote | None = None,
) -> EnquiryMessageResponse:
    """Add a message to the locked `enquiry`."""
    enquiry.message_count += 1
    message = insert_entity(
        EnquiryMessage(
            enquiry_id=enquiry.id,
            number=enquiry.message_count,
            kind=kind,
            org_id=actor.org_id,
            author_id=actor.user_id,
            text=text,
            quote_id=quote.id if quote else None,
        )
    )
    execute_statement(
        _PARTIES_STATEMENT,
        id=enquiry.id,
        message_id=message.id,
        sender_id=actor.org_id,
        is_open=enquiry.status == EnquiryStatus.OPEN,
    )
    clear_unread_count(actor, enquiry.id)
    increment_unread_counts(enquiry.id, enquiry.get_counterparty_id(actor.org_id))
    names = execute_statement(
        _NAMES_STATEMENT, user_id=actor.user_id, org_id=actor.org_id, vessel_id=enquiry.vessel_id
    ).one()
    notify_counterparty(enquiry, message, names.sender, names.vessel)

    response = build_message_response(enquiry, message, quote, names.author)
    rooms = [get_organization_room(org_id) for org_id in (enquiry.from_org_id, enquiry.to_org_id)]
    enqueue_socket_event(rooms, "enquiry:message", response)
    return response
