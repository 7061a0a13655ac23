from typing import Literal

from apiflask import APIBlueprint

from keelway.accounts.access import allow_anonymous
from keelway.core.schemas import ResponseModel
from keelway.health.readiness import check_dependencies

blueprint = APIBlueprint("health", __name__)


class HealthResponse(ResponseModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(HealthResponse)
def get_health() -> HealthResponse:
    return HealthResponse()


@blueprint.get("/ready")
@allow_anonymous
@blueprint.output(HealthResponse)
def get_readiness() -> HealthResponse:
    check_dependencies()
    return HealthResponse()
