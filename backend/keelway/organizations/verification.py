from keelway.core.database import lock_entity
from keelway.core.status_events import EntityType, TransitionTable
from keelway.organizations.models import Organization, VerificationStatus

VERIFICATION_TRANSITIONS = TransitionTable(
    EntityType.ORGANIZATION,
    {
        VerificationStatus.UNVERIFIED: {VerificationStatus.PENDING},
        VerificationStatus.PENDING: {VerificationStatus.VERIFIED, VerificationStatus.REJECTED},
        VerificationStatus.VERIFIED: {VerificationStatus.REJECTED},
        VerificationStatus.REJECTED: {VerificationStatus.PENDING},
    },
    status_attribute="verification_status",
    party_attributes=("id",),
)


def change_verification_status(
    org_id: str, status: VerificationStatus, actor_id: str | None
) -> Organization:
    organization = lock_entity(Organization, org_id)
    VERIFICATION_TRANSITIONS.change_status(organization, status, actor_id)
    return organization
