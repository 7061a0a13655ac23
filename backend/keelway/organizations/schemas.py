from keelway.core.money import Currency
from keelway.core.pagination import Page
from keelway.core.schemas import CountryCode, Name, RequestModel, ResponseModel
from keelway.organizations.models import MembershipStatus, OrganizationType, VerificationStatus
from keelway.organizations.permissions import Permission, Role


class OrganizationRequest(RequestModel):
    name: Name
    type: OrganizationType
    country: CountryCode


class OrganizationPatch(RequestModel):
    name: Name | None = None
    type: OrganizationType | None = None
    country: CountryCode | None = None


class OrganizationSummary(ResponseModel):
    """What a counterparty sees."""

    id: str
    name: str
    type: OrganizationType
    country: str
    is_verified: bool


class OrganizationResponse(ResponseModel):
    """What a member sees."""

    id: str
    name: str
    type: OrganizationType
    country: str
    verification_status: VerificationStatus
    wallet_id: str
    default_currency: Currency


class MembershipResponse(ResponseModel):
    id: str
    org_id: str
    role: Role
    status: MembershipStatus
    permissions: list[Permission]
    organization: OrganizationResponse


class MembershipPage(Page[MembershipResponse]):
    pass
