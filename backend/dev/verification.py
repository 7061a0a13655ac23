from keelway.organizations.models import Organization, VerificationStatus
from keelway.organizations.service import get_organization
from keelway.organizations.verification import change_verification_status


def verify_organization(org_id: str) -> Organization:
    """Approve verification without a submission or a reviewer."""
    organization = get_organization(org_id)
    if organization.is_verified:
        return organization
    if organization.verification_status != VerificationStatus.PENDING:
        change_verification_status(org_id, VerificationStatus.PENDING, None)
    return change_verification_status(org_id, VerificationStatus.VERIFIED, None)
