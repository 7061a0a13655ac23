from apiflask import APIBlueprint

from keelway.core.idempotency import accept_idempotency_key
from keelway.organizations.access import Actor, require_permission
from keelway.organizations.permissions import Permission
from keelway.verification import submissions
from keelway.verification.schemas import VerificationRequest, VerificationResponse

blueprint = APIBlueprint("verification", __name__)


@blueprint.get("/verification")
@require_permission(Permission.READ)
@blueprint.output(VerificationResponse)
def get_verification(actor: Actor) -> VerificationResponse:
    return submissions.get_verification(actor)


@blueprint.post("/verification")
@require_permission(Permission.ADMINISTER)
@accept_idempotency_key
@blueprint.input(VerificationRequest, arg_name="body")
@blueprint.output(VerificationResponse, 201)
def submit_verification(actor: Actor, body: VerificationRequest) -> VerificationResponse:
    submissions.submit_verification(actor, body)
    return submissions.get_verification(actor)
