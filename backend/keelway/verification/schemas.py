from datetime import datetime
from typing import Literal

from pydantic import Field

from keelway.core.schemas import Name, RequestModel, ResponseModel
from keelway.organizations.models import VerificationStatus
from keelway.verification.models import MAX_REGISTRATION_NUMBER_LENGTH


class VerificationRequest(RequestModel):
    legal_name: Name
    registration_number: str = Field(min_length=1, max_length=MAX_REGISTRATION_NUMBER_LENGTH)


class VerificationSubmissionResponse(ResponseModel):
    legal_name: str
    registration_number: str
    submitted_at: datetime
    decided_at: datetime | None
    rejection_reason: str | None
    is_revoked: bool


class VerificationResponse(ResponseModel):
    status: VerificationStatus
    submission: VerificationSubmissionResponse | None = Field(
        description="The newest submission. Null unless the caller is an admin"
    )
    allowed_actions: list[Literal["submit"]]
