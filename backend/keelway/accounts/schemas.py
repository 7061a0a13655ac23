from datetime import datetime

from pydantic import Field

from keelway.core.i18n import Language
from keelway.core.pagination import Page
from keelway.core.schemas import Email, Name, RequestModel, ResponseModel


class SignInCodeRequest(RequestModel):
    email: Email


class SessionRequest(RequestModel):
    email: Email
    code: str = Field(min_length=1, max_length=16)
    device_name: Name | None = None


class ProfilePatch(RequestModel):
    display_name: Name | None = None
    language: Language | None = None
    is_sharing_location: bool | None = None


class UserResponse(ResponseModel):
    id: str
    email: str
    display_name: str
    language: Language
    is_sharing_location: bool
    created_at: datetime
    deletion_requested_at: datetime | None


class SessionResponse(ResponseModel):
    token: str
    user: UserResponse


class DeviceResponse(ResponseModel):
    id: str
    device_name: str | None
    created_at: datetime
    is_current: bool


class DevicePage(Page[DeviceResponse]):
    pass
