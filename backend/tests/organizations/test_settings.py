import pytest

from keelway.organizations.models import VerificationStatus
from keelway.organizations.verification import change_verification_status
from tests.organizations.factories import create_admin
from tests.support.application import call_service
from tests.support.client import get_error, get_json

PATH = "/organizations/current"


def test_unverified_organization_changes_its_details():
    changes = {"name": "Egret Lines", "type": "broker", "country": "SG"}

    organization = get_json(create_admin(is_verified=False).patch(PATH, changes))

    assert changes.items() <= organization.items()


@pytest.mark.parametrize("changes", [{"name": "Egret Lines"}, {"country": "SG"}])
def test_verified_organization_keeps_its_identity(changes):
    assert get_error(create_admin().patch(PATH, changes)) == (422, "identity_locked")


def test_organization_in_review_keeps_its_identity():
    admin = create_admin(is_verified=False)
    call_service(change_verification_status, admin.org_id, VerificationStatus.PENDING, None)

    assert get_error(admin.patch(PATH, {"name": "Egret Lines"})) == (422, "identity_locked")


def test_verified_organization_changes_its_type():
    changes = {"name": "Heron Bulk Lines", "type": "operator"}

    assert get_json(create_admin().patch(PATH, changes))["type"] == "operator"
