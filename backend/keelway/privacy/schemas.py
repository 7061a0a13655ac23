from datetime import datetime
from enum import StrEnum
from typing import Any

from pydantic import Field

from keelway.accounts.schemas import UserResponse
from keelway.core.schemas import EntityId, RequestModel, ResponseModel
from keelway.organizations.permissions import Role


class DepartureOutcome(StrEnum):
    UNCHANGED = "unchanged"
    NEEDS_ADMIN = "needs_admin"
    UNLISTED = "unlisted"


class SuccessorCandidateResponse(ResponseModel):
    membership_id: str
    display_name: str
    email: str
    role: Role


class DepartureResponse(ResponseModel):
    org_id: str
    organization_name: str
    outcome: DepartureOutcome
    # Empty unless `outcome` is NEEDS_ADMIN.
    candidates: list[SuccessorCandidateResponse]


class DeletionPreviewResponse(ResponseModel):
    grace_period_days: int
    departures: list[DepartureResponse]


class DeletionRequest(RequestModel):
    successor_membership_ids: list[EntityId] = Field(default_factory=list, max_length=1000)


class DataExportResponse(ResponseModel):
    exported_at: datetime
    profile: UserResponse
    # Rows by section name. See docs/privacy.md.
    records: dict[str, list[dict[str, Any]]]
