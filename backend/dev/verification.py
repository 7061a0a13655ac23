from keelway.core.clock import get_now
from keelway.core.database import insert_entity
from keelway.organizations.models import Organization, VerificationStatus
from keelway.organizations.service import get_organization
from keelway.organizations.verification import change_verification_status
from keelway.verification.models import VerificationSubmission
from keelway.verification.submissions import find_current_submission


def verify_organization(org_id: str) -> Organization:
    """Approve verification without documents, a reviewer or a notification."""
    organization = get_organization(org_id)
    if organization.is_verified:
        return organization
    if organization.verification_status != VerificationStatus.PENDING:
        change_verification_status(org_id, VerificationStatus.PENDING, None)
        insert_entity(
            VerificationSubmission(
                org_id=org_id, legal_name=organization.name, registration_number=org_id[-8:].upper()
            )
        )
    if submission := find_current_submission(org_id):
        submission.decided_at = get_now()
    return change_verification_status(org_id, VerificationStatus.VERIFIED, None)
