from datetime import datetime

from pydantic import Field

from keelway.core.money import Currency
from keelway.core.pagination import Page
from keelway.core.schemas import CountryCode, Email, Name, RequestModel, ResponseModel
from keelway.organizations.models import MembershipStatus, OrganizationType, VerificationStatus
from keelway.organizations.permissions import Permission, Role


class OrganizationRequest(RequestModel):
    name: Name
    type: OrganizationType
    country: CountryCode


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


class InvitationRequest(RequestModel):
    email: Email
    role: Role


class CreatedInvitationResponse(ResponseModel):
    id: str
    email: str
    role: Role
    expires_at: datetime
    invite_code: str


class InvitationAcceptanceRequest(RequestModel):
    invite_code: str = Field(min_length=1, max_length=64)
