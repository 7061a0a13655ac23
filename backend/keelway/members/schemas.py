from datetime import datetime
from typing import Literal

from pydantic import Field

from keelway.core.pagination import Page
from keelway.core.schemas import Email, RequestModel, ResponseModel
from keelway.organizations.permissions import Role
from keelway.organizations.schemas import OrganizationSummary

MemberAction = Literal["change_role", "remove"]


class MemberResponse(ResponseModel):
    id: str
    user_id: str
    display_name: str
    email: str
    role: Role
    allowed_actions: list[MemberAction]


class MemberPage(Page[MemberResponse]):
    pass


class MemberPatch(RequestModel):
    role: Role


class InvitationRequest(RequestModel):
    email: Email
    role: Role


class InvitationResponse(ResponseModel):
    id: str
    email: str
    role: Role
    expires_at: datetime


class InvitationPage(Page[InvitationResponse]):
    pass


class CreatedInvitationResponse(InvitationResponse):
    invite_code: str


class ReceivedInvitationResponse(ResponseModel):
    id: str
    role: Role
    organization: OrganizationSummary


class ReceivedInvitationPage(Page[ReceivedInvitationResponse]):
    pass


class InvitationAcceptanceRequest(RequestModel):
    invite_code: str = Field(min_length=1, max_length=64)
