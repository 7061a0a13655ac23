from datetime import datetime

from sqlalchemy import bindparam, case, update

from keelway.core.columns import UtcDateTime
from keelway.core.database import execute_statement
from keelway.core.status_events import EntityType, TransitionTable
from keelway.enquiries.models import Enquiry, EnquiryParty, EnquiryStatus
from keelway.organizations.access import Actor

ENQUIRY_TRANSITIONS = TransitionTable(
    EntityType.ENQUIRY,
    {
        EnquiryStatus.OPEN: {EnquiryStatus.QUOTED, EnquiryStatus.DECLINED, EnquiryStatus.CLOSED},
        EnquiryStatus.QUOTED: {EnquiryStatus.QUOTED, EnquiryStatus.DECLINED, EnquiryStatus.CLOSED},
    },
    party_attributes=("shipper_org_id", "carrier_org_id"),
)
_DUE_DATE_STATEMENT = (
    update(EnquiryParty)
    .where(EnquiryParty.enquiry_id == bindparam("id"))
    .values(
        answer_due_at=case(
            (
                EnquiryParty.org_id != bindparam("actor_org_id"),
                bindparam("due_at", type_=UtcDateTime),
            )
        )
    )
)


def change_enquiry_status(
    actor: Actor, enquiry: Enquiry, status: EnquiryStatus, answer_due_at: datetime | None = None
) -> None:
    """Move the locked `enquiry` to `status`. `answer_due_at` applies to the counterparty."""
    ENQUIRY_TRANSITIONS.change_status(enquiry, status, actor.user_id)
    execute_statement(
        _DUE_DATE_STATEMENT, id=enquiry.id, actor_org_id=actor.org_id, due_at=answer_due_at
    )
