from datetime import datetime

from pydantic import Field

from keelway.organizations.schemas import OrganizationSummary


class OrganizationProfileResponse(OrganizationSummary):
    created_at: datetime
    completed_voyage_count: int = Field(description="As the carrier or as a shipper.")
