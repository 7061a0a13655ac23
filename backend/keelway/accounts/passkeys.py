"""Discoverable WebAuthn credentials, which sign a user in without an address."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from hashlib import sha256

import webauthn
from sqlalchemy import select
from webauthn.helpers import (
    base64url_to_bytes,
    generate_challenge,
    options_to_json_dict,
    parse_client_data_json,
)
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from keelway.accounts.models import Passkey, PasskeyChallenge, User
from keelway.accounts.passkey_schemas import (
    PasskeyCreationOptions,
    PasskeyPage,
    PasskeyRequest,
    PasskeySessionRequest,
    PasskeySignInOptions,
)
from keelway.accounts.relying_party import (
    RELYING_PARTY_NAME,
    get_relying_party_id,
    list_allowed_origins,
)
from keelway.accounts.schemas import SessionResponse
from keelway.accounts.sessions import create_session
from keelway.accounts.users import get_user
from keelway.core.clock import get_now
from keelway.core.database import db, get_entity, insert_entity, lock_entity
from keelway.core.errors import ConflictError, FieldError, NotFoundError
from keelway.core.i18n import _
from keelway.core.mail import enqueue_mail
from keelway.core.pagination import PageQuery, fetch_page

CHALLENGE_LIFETIME = timedelta(minutes=5)
TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)
MAX_PASSKEY_COUNT = 20
MAX_CREDENTIAL_ID_BYTES = 1023


def create_registration_options(user_id: str) -> PasskeyCreationOptions:
    user = get_user(user_id)
    credential_ids = _check_passkey_limit(user_id)
    options = webauthn.generate_registration_options(
        rp_id=get_relying_party_id(),
        rp_name=RELYING_PARTY_NAME,
        user_id=user.id.encode(),
        user_name=user.email,
        user_display_name=user.display_name,
        challenge=_create_challenge(user_id),
        timeout=TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[PublicKeyCredentialDescriptor(id=item) for item in credential_ids],
    )
    return PasskeyCreationOptions.model_validate(options_to_json_dict(options))


def register_passkey(user_id: str, body: PasskeyRequest) -> Passkey:
    user = lock_entity(User, user_id)
    _check_passkey_limit(user_id)
    with _reject_invalid_credential():
        verified = webauthn.verify_registration_response(
            credential=_build_credential(body),
            expected_challenge=_consume_challenge(body.response.client_data_json, user_id),
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_allowed_origins(),
            require_user_verification=True,
        )
        if len(verified.credential_id) > MAX_CREDENTIAL_ID_BYTES:
            raise ValueError(f"credential_id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes")
    if _lock_passkey(verified.credential_id):
        raise ConflictError("passkey_exists", _("This passkey has already been added."))
    enqueue_mail(
        user.email,
        user.language,
        _("A passkey was added to your Keelway account"),
        _(
            "A new passkey can now sign in to your Keelway account. If you didn’t add it, open "
            "Settings in the app, remove it and sign out any device you don’t know."
        ),
        user.id,
    )
    return insert_entity(
        Passkey(
            user_id=user_id,
            credential_id=verified.credential_id,
            credential_digest=sha256(verified.credential_id).hexdigest(),
            public_key=verified.credential_public_key,
            sign_count=verified.sign_count,
            device_name=body.device_name,
        )
    )


def create_sign_in_options() -> PasskeySignInOptions:
    options = webauthn.generate_authentication_options(
        rp_id=get_relying_party_id(),
        challenge=_create_challenge(None),
        timeout=TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeySignInOptions.model_validate(options_to_json_dict(options))


def sign_in_with_passkey(body: PasskeySessionRequest) -> SessionResponse:
    with _reject_invalid_credential():
        challenge = _consume_challenge(body.response.client_data_json, None)
        passkey = _lock_passkey(base64url_to_bytes(body.id))
        if passkey is None:
            message = _("This passkey was removed from your account. Sign in with a code instead.")
            raise FieldError("id", message, "passkey_unknown")
        user_handle = body.response.user_handle
        if user_handle and base64url_to_bytes(user_handle) != passkey.user_id.encode():
            raise ValueError("userHandle does not match passkey.user_id")
        verified = webauthn.verify_authentication_response(
            credential=_build_credential(body),
            expected_challenge=challenge,
            expected_rp_id=get_relying_party_id(),
            expected_origin=list_allowed_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = verified.new_sign_count
    passkey.last_used_at = get_now()
    return create_session(get_user(passkey.user_id), body.device_name)


def list_passkeys(user_id: str, query: PageQuery) -> PasskeyPage:
    statement = select(Passkey.__table__).filter_by(user_id=user_id)
    rows, next_cursor = fetch_page(statement, query, Passkey.id)
    return PasskeyPage(items=rows, next_cursor=next_cursor)


def remove_passkey(user_id: str, passkey_id: str) -> None:
    passkey = get_entity(Passkey, passkey_id)
    if passkey.user_id != user_id:
        raise NotFoundError
    db.session.delete(passkey)


def _check_passkey_limit(user_id: str) -> list[bytes]:
    """Return the user's credential ids, or raise a 409 if no more can be added."""
    statement = select(Passkey.credential_id).filter_by(user_id=user_id)
    credential_ids = list(db.session.scalars(statement))
    if len(credential_ids) >= MAX_PASSKEY_COUNT:
        message = _("You can have {limit} passkeys. Remove one first.", limit=MAX_PASSKEY_COUNT)
        raise ConflictError("passkey_limit", message)
    return credential_ids


def _lock_passkey(credential_id: bytes) -> Passkey | None:
    digest = sha256(credential_id).hexdigest()
    return db.session.scalar(select(Passkey).filter_by(credential_digest=digest).with_for_update())


def _create_challenge(user_id: str | None) -> bytes:
    challenge = generate_challenge()
    db.session.add(
        PasskeyChallenge(
            digest=sha256(challenge).hexdigest(),
            user_id=user_id,
            expires_at=get_now() + CHALLENGE_LIFETIME,
        )
    )
    return challenge


def _consume_challenge(client_data_json: str, user_id: str | None) -> bytes:
    """Delete and return the challenge in `client_data_json`, if it was issued for `user_id`."""
    challenge = parse_client_data_json(base64url_to_bytes(client_data_json)).challenge
    stored = db.session.get(PasskeyChallenge, sha256(challenge).hexdigest(), with_for_update=True)
    if stored is None or stored.user_id != user_id or stored.expires_at <= get_now():
        raise FieldError("response", _("That took too long. Try again."), "challenge_expired")
    db.session.delete(stored)
    return challenge


def _build_credential(body: PasskeyRequest | PasskeySessionRequest) -> dict[str, object]:
    response = body.response.model_dump(by_alias=True)
    return {"id": body.id, "rawId": body.id, "type": "public-key", "response": response}


@contextmanager
def _reject_invalid_credential() -> Iterator[None]:
    try:
        yield
    # Malformed base64url raises ValueError, which py_webauthn does not wrap.
    except (WebAuthnException, ValueError) as error:
        message = _("We couldn’t verify this passkey. Try again.")
        raise FieldError("response", message, "passkey_invalid") from error
