from apiflask import APIBlueprint

from keelway.accounts import sessions, sign_in_codes, users
from keelway.accounts.access import Identity, allow_anonymous, require_session
from keelway.accounts.models import User
from keelway.accounts.schemas import (
    ProfilePatch,
    SessionRequest,
    SessionResponse,
    SignInCodeRequest,
    UserResponse,
)
from keelway.core.digests import calculate_digest
from keelway.core.i18n import get_request_language
from keelway.core.rate_limits import limiter
from keelway.core.settings import get_settings

ADDRESS_RATE_LIMIT = "5 per 15 minutes;30 per day"

blueprint = APIBlueprint("accounts", __name__)
limit_by_client = limiter.limit(lambda: get_settings().sign_in_client_rate_limit)


@blueprint.post("/auth/codes")
@allow_anonymous
@limit_by_client
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output({}, 204)
def send_sign_in_code(body: SignInCodeRequest) -> None:
    with limiter.limit(ADDRESS_RATE_LIMIT, key_func=lambda: calculate_digest(body.email)):
        sign_in_codes.send_sign_in_code(body.email, get_request_language())


@blueprint.post("/auth/sessions")
@allow_anonymous
@limit_by_client
@blueprint.input(SessionRequest, arg_name="body")
@blueprint.output(SessionResponse, 201)
def sign_in_with_code(body: SessionRequest) -> SessionResponse:
    return sessions.sign_in_with_code(body, get_request_language())


@blueprint.delete("/auth/sessions/current")
@require_session
@blueprint.output({}, 204)
def sign_out(identity: Identity) -> None:
    sessions.revoke_session(identity.session_id)


@blueprint.get("/me")
@require_session
@blueprint.output(UserResponse)
def get_profile(identity: Identity) -> User:
    return users.get_user(identity.user_id)


@blueprint.patch("/me")
@require_session
@blueprint.input(ProfilePatch, arg_name="body")
@blueprint.output(UserResponse)
def update_profile(identity: Identity, body: ProfilePatch) -> User:
    return users.update_profile(identity.user_id, body)
