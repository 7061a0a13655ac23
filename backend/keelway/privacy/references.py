"""Every column that refers to a user, by what the purge does with it. A test checks the lists."""

from typing import Any

from sqlalchemy.orm import InstrumentedAttribute

from keelway.accounts.models import Passkey, PasskeyChallenge, SignInCode, UserSession
from keelway.back_office.models import Decision, Reviewer, ReviewerSession
from keelway.core.idempotency import IdempotencyRecord
from keelway.core.outbox import OutboxMessage
from keelway.core.status_events import StatusEvent
from keelway.documents.models import Document
from keelway.enquiries.models import EnquiryMessage, EnquiryUnreadCount
from keelway.market.models import SavedSearch
from keelway.notifications.models import Notification, NotificationPreference
from keelway.organizations.models import Invitation, Membership
from keelway.sof.models import SofEntry, SofSignOff
from keelway.tally.models import TallyEntry
from keelway.tracking.models import PositionReport, ReportingDevice

ModelColumn = InstrumentedAttribute[Any]

# Rows that hold the user's id here are deleted.
OWNER_COLUMNS: list[ModelColumn] = [
    UserSession.user_id,
    Passkey.user_id,
    PasskeyChallenge.user_id,
    Membership.user_id,
    Notification.user_id,
    Notification.subject_user_id,
    NotificationPreference.user_id,
    SavedSearch.user_id,
    EnquiryUnreadCount.user_id,
    ReportingDevice.user_id,
    ReviewerSession.user_id,
    Reviewer.user_id,
    OutboxMessage.user_id,
    IdempotencyRecord.user_id,
]

# Rows that hold the user's address here are deleted.
ADDRESS_COLUMNS: list[ModelColumn] = [SignInCode.email, Invitation.email]

# These rows belong to an organization. They are reassigned to the anonymous user.
AUTHOR_COLUMNS: list[ModelColumn] = [
    StatusEvent.actor_id,
    SofEntry.author_id,
    SofSignOff.signer_id,
    TallyEntry.clerk_id,
    PositionReport.reporter_id,
    EnquiryMessage.author_id,
    Document.uploaded_by,
    Decision.reviewer_id,
    Decision.appointee_id,
]
