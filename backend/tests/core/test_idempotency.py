import pytest

from tests.fleet.factories import build_vessel_body
from tests.organizations.factories import create_admin, create_user
from tests.support.client import get_error, get_json

HEADERS = {"Idempotency-Key": "key-1"}
ORGANIZATION_BODY = {"name": "Egret Lines", "type": "owner", "country": "SG"}


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/organizations", ORGANIZATION_BODY),
        ("/vessels", build_vessel_body()),
        ("/saved-searches", {"name": "Grain", "tab": "cargo", "filters": {}}),
    ],
)
def test_retried_creation_returns_the_first_record(path, body):
    admin = create_admin()

    first = get_json(admin.post(path, body, headers=HEADERS))

    assert get_json(admin.post(path, body, headers=HEADERS)) == first


def test_users_without_an_organization_do_not_share_keys():
    first, second = (
        get_json(create_user().post("/organizations", ORGANIZATION_BODY, headers=HEADERS))
        for _ in range(2)
    )

    assert first["id"] != second["id"]


def test_key_cannot_be_reused_for_another_body():
    admin = create_admin()
    get_json(admin.post("/vessels", build_vessel_body(), headers=HEADERS))

    response = admin.post("/vessels", build_vessel_body(), headers=HEADERS)

    assert get_error(response) == (422, "idempotency_key_reused")
