"""A reviewer's side of verification. The caller authorizes the reviewer."""

from keelway.core.clock import get_now
from keelway.core.database import get_entity, lock_entity
from keelway.core.errors import ConflictError
from keelway.core.i18n import Message, _
from keelway.core.status_events import EntityType
from keelway.documents.views import list_company_documents
from keelway.notifications.sending import NotificationContent, notify_members
from keelway.organizations.models import Organization, VerificationStatus
from keelway.organizations.permissions import Permission
from keelway.organizations.verification import VERIFICATION_TRANSITIONS
from keelway.verification.models import VerificationSubmission
from keelway.verification.submissions import find_current_submission


def approve_submission(submission_id: str, reviewer_id: str) -> None:
    submission = _record_decision(
        submission_id, reviewer_id, VerificationStatus.PENDING, VerificationStatus.VERIFIED
    )
    for document in list_company_documents(submission.org_id):
        document.is_approved = True
    _notify_decision(
        submission,
        "approved",
        _("{name} is verified", name=submission.organization.name),
        _("You can now publish to the Market and confirm bookings."),
    )


def reject_submission(submission_id: str, reviewer_id: str, reason: str) -> None:
    submission = _record_decision(
        submission_id, reviewer_id, VerificationStatus.PENDING, VerificationStatus.REJECTED
    )
    submission.rejection_reason = reason
    _notify_decision(
        submission,
        "rejected",
        _("We couldn’t verify {name}", name=submission.organization.name),
        _("Open Verification to see why, then submit again."),
        Permission.ADMINISTER,
    )


def revoke_submission(submission_id: str, reviewer_id: str, reason: str) -> None:
    submission = _record_decision(
        submission_id, reviewer_id, VerificationStatus.VERIFIED, VerificationStatus.REJECTED
    )
    submission.rejection_reason = reason
    submission.is_revoked = True
    _notify_decision(
        submission,
        "revoked",
        _("{name} is no longer verified", name=submission.organization.name),
        _("Your listings have left the Market. An admin can see why and submit again."),
    )


def _record_decision(
    submission_id: str,
    reviewer_id: str,
    from_status: VerificationStatus,
    to_status: VerificationStatus,
) -> VerificationSubmission:
    """Raise a 409 unless the submission is current and its organization is in `from_status`."""
    submission = get_entity(VerificationSubmission, submission_id)
    organization = lock_entity(Organization, submission.org_id)
    is_current = find_current_submission(organization.id) is submission
    if not is_current or organization.verification_status != from_status:
        raise ConflictError("status_changed", _("This submission has already been decided."))
    VERIFICATION_TRANSITIONS.change_status(organization, to_status, reviewer_id)
    submission.decided_at = get_now()
    return submission


def _notify_decision(
    submission: VerificationSubmission,
    event: str,
    title: Message,
    body: Message,
    permission: Permission = Permission.READ,
) -> None:
    content = NotificationContent(
        kind=f"organization.verification_{event}",
        entity_type=EntityType.ORGANIZATION,
        entity_id=submission.org_id,
        title=title,
        body=body,
    )
    notify_members(submission.org_id, permission, content)
