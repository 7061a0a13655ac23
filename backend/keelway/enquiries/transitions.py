from datetime import datetime

from sqlalchemy import update

from keelway.core.database import db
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


def change_enquiry_status(
    actor: Actor, enquiry: Enquiry, status: EnquiryStatus, answer_due_at: datetime | None = None
) -> None:
    """Move the locked `enquiry` to `status`. `answer_due_at` applies to the counterparty."""
    ENQUIRY_TRANSITIONS.change_status(enquiry, status, actor.user_id)
    statement = update(EnquiryParty).where(EnquiryParty.enquiry_id == enquiry.id)
    db.session.execute(statement.values(answer_due_at=None))
    if answer_due_at:
        db.session.execute(
            statement.where(EnquiryParty.org_id != actor.org_id).values(answer_due_at=answer_due_at)
        )
