from apiflask import APIBlueprint

from keelway.accounts import devices, passkeys, sessions, sign_in_codes, users
from keelway.accounts.access import Identity, allow_anonymous, require_session
from keelway.accounts.models import Passkey, User
from keelway.accounts.passkey_schemas import (
    PasskeyCreationOptions,
    PasskeyPage,
    PasskeyRequest,
    PasskeyResponse,
    PasskeySessionRequest,
    PasskeySignInOptions,
)
from keelway.accounts.rate_limits import limit_by_client, limit_codes_by_address
from keelway.accounts.schemas import (
    DevicePage,
    ProfilePatch,
    SessionRequest,
    SessionResponse,
    SignInCodeRequest,
    UserResponse,
)
from keelway.core.i18n import get_request_language
from keelway.core.pagination import PageQuery

blueprint = APIBlueprint("accounts", __name__)


@blueprint.post("/auth/codes")
@allow_anonymous
@limit_by_client
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output({}, 204)
def send_sign_in_code(body: SignInCodeRequest) -> None:
    with limit_codes_by_address(body.email):
        sign_in_codes.send_sign_in_code(body.email, get_request_language())


@blueprint.post("/auth/sessions")
@allow_anonymous
@limit_by_client
@blueprint.input(SessionRequest, arg_name="body")
@blueprint.output(SessionResponse, 201)
def sign_in_with_code(body: SessionRequest) -> SessionResponse:
    return sessions.sign_in_with_code(body, get_request_language())


@blueprint.post("/auth/passkey-options")
@allow_anonymous
@limit_by_client
@blueprint.output(PasskeySignInOptions)
def create_passkey_sign_in_options() -> PasskeySignInOptions:
    return passkeys.create_sign_in_options()


@blueprint.post("/auth/passkey-sessions")
@allow_anonymous
@limit_by_client
@blueprint.input(PasskeySessionRequest, arg_name="body")
@blueprint.output(SessionResponse, 201)
def sign_in_with_passkey(body: PasskeySessionRequest) -> SessionResponse:
    return passkeys.sign_in_with_passkey(body)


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


@blueprint.get("/me/devices")
@require_session
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(DevicePage)
def list_devices(identity: Identity, query: PageQuery) -> DevicePage:
    return devices.list_devices(identity, query)


@blueprint.delete("/me/devices/<device_id>")
@require_session
@blueprint.output({}, 204)
def remove_device(identity: Identity, device_id: str) -> None:
    devices.remove_device(identity.user_id, device_id)


@blueprint.post("/me/passkey-options")
@require_session
@limit_by_client
@blueprint.output(PasskeyCreationOptions)
def create_passkey_registration_options(identity: Identity) -> PasskeyCreationOptions:
    return passkeys.create_registration_options(identity.user_id)


@blueprint.post("/me/passkeys")
@require_session
@blueprint.input(PasskeyRequest, arg_name="body")
@blueprint.output(PasskeyResponse, 201)
def register_passkey(identity: Identity, body: PasskeyRequest) -> Passkey:
    return passkeys.register_passkey(identity.user_id, body)


@blueprint.get("/me/passkeys")
@require_session
@blueprint.input(PageQuery, "query", arg_name="query")
@blueprint.output(PasskeyPage)
def list_passkeys(identity: Identity, query: PageQuery) -> PasskeyPage:
    return passkeys.list_passkeys(identity.user_id, query)


@blueprint.delete("/me/passkeys/<passkey_id>")
@require_session
@blueprint.output({}, 204)
def remove_passkey(identity: Identity, passkey_id: str) -> None:
    passkeys.remove_passkey(identity.user_id, passkey_id)
