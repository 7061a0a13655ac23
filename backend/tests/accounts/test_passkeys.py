from datetime import timedelta
from functools import partial

import pytest

from keelway.accounts import passkeys
from tests.accounts.authenticator import USER_PRESENT, Authenticator
from tests.organizations.factories import create_user
from tests.support.application import get_app
from tests.support.client import Client, get_error, get_json
from tests.support.concurrency import run_in_parallel

FINGERPRINT = ":".join(["FF"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:" + "_" * 42 + "8"


@pytest.fixture
def _configure_phone_apps(monkeypatch):
    settings = get_app().extensions["settings"]
    monkeypatch.setattr(settings, "apple_team_id", "TEAM123456")
    monkeypatch.setattr(settings, "android_certificate_fingerprints", [FINGERPRINT])


def register_passkey(user):
    authenticator = Authenticator()
    options = get_json(user.post("/me/passkey-options"))
    get_json(user.post("/me/passkeys", authenticator.create_credential(options)))
    return authenticator


def create_assertion(authenticator, **options):
    return authenticator.sign_challenge(get_json(Client().post("/auth/passkey-options")), **options)


def sign_in(assertion):
    return Client().post("/auth/passkey-sessions", assertion)


def list_passkeys(user):
    return get_json(user.get("/me/passkeys"))["items"]


def test_passkey_signs_in_without_an_address():
    user = create_user()

    session = get_json(sign_in(create_assertion(register_passkey(user))))

    assert get_json(Client(session["token"]).get("/me"))["email"] == user.email
    assert list_passkeys(user)[0]["lastUsedAt"] is not None


def test_challenge_works_once_even_in_parallel():
    assertion = create_assertion(register_passkey(create_user()))

    responses = run_in_parallel([partial(sign_in, assertion)] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_challenge_expires(clock):
    assertion = create_assertion(register_passkey(create_user()))
    clock.offset += timedelta(minutes=5)

    assert get_error(sign_in(assertion)) == (422, "challenge_expired")


def test_registration_challenge_is_bound_to_its_user():
    options = get_json(create_user().post("/me/passkey-options"))

    response = create_user().post("/me/passkeys", Authenticator().create_credential(options))

    assert get_error(response) == (422, "challenge_expired")


@pytest.mark.parametrize(
    "options",
    [{"origin": "https://other.example"}, {"origin": ANDROID_ORIGIN}, {"flags": USER_PRESENT}],
)
def test_unknown_origin_or_unverified_user_is_refused(options):
    assertion = create_assertion(register_passkey(create_user()), **options)

    assert get_error(sign_in(assertion)) == (422, "passkey_invalid")


def test_signature_of_another_key_is_refused():
    authenticator = register_passkey(create_user())
    authenticator.key = Authenticator().key

    assert get_error(sign_in(create_assertion(authenticator))) == (422, "passkey_invalid")


@pytest.mark.parametrize("value", ["A", "AAAA"])
@pytest.mark.parametrize(
    "field", ["clientDataJSON", "authenticatorData", "signature", "userHandle"]
)
def test_malformed_assertion_is_refused(field, value):
    assertion = create_assertion(register_passkey(create_user()))
    assertion["response"][field] = value

    assert get_error(sign_in(assertion)) == (422, "passkey_invalid")


@pytest.mark.parametrize("value", ["A", "AAAA", "oA"])
def test_malformed_attestation_is_refused(value):
    user = create_user()
    credential = Authenticator().create_credential(get_json(user.post("/me/passkey-options")))
    credential["response"]["attestationObject"] = value

    assert get_error(user.post("/me/passkeys", credential)) == (422, "passkey_invalid")


@pytest.mark.usefixtures("_configure_phone_apps")
def test_configured_android_app_signs_in():
    assertion = create_assertion(register_passkey(create_user()), origin=ANDROID_ORIGIN)

    assert sign_in(assertion).status_code == 201


def test_removed_passkey_no_longer_signs_in():
    user = create_user()
    authenticator = register_passkey(user)

    user.delete(f"/me/passkeys/{list_passkeys(user)[0]['id']}")

    assert get_error(sign_in(create_assertion(authenticator))) == (422, "passkey_unknown")


def test_another_user_cannot_remove_a_passkey():
    user = create_user()
    register_passkey(user)

    assert create_user().delete(f"/me/passkeys/{list_passkeys(user)[0]['id']}").status_code == 404


def test_passkey_count_is_limited(monkeypatch):
    monkeypatch.setattr(passkeys, "MAX_PASSKEY_COUNT", 1)
    user = create_user()
    register_passkey(user)

    assert get_error(user.post("/me/passkey-options")) == (409, "passkey_limit")


@pytest.mark.usefixtures("_configure_phone_apps")
def test_association_files_name_the_configured_apps():
    client = get_app().test_client()

    apple = client.get("/.well-known/apple-app-site-association").json
    [android] = client.get("/.well-known/assetlinks.json").json

    app_ids = ["TEAM123456.com.keelway.app"]
    assert apple["webcredentials"] == {"apps": app_ids}
    assert apple["applinks"]["details"] == [
        {"appIDs": app_ids, "components": [{"/": "/join/*"}, {"/": "/open/*"}]}
    ]
    assert android["target"]["sha256_cert_fingerprints"] == [FINGERPRINT]
