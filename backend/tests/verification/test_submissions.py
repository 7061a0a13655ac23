import pytest

from tests.documents.factories import create_company_document
from tests.organizations.factories import create_admin, create_member
from tests.support.client import get_error
from tests.support.concurrency import run_in_parallel
from tests.verification.factories import DETAILS, create_pending_admin, get_verification


def test_new_organization_may_submit():
    verification = get_verification(create_admin(is_verified=False))

    assert verification == {
        "status": "unverified",
        "submission": None,
        "allowedActions": ["submit"],
    }


def test_submission_starts_the_review():
    verification = get_verification(create_pending_admin())

    assert (verification["status"], verification["allowedActions"]) == ("pending", [])
    assert verification["submission"].items() >= DETAILS.items()


def test_other_members_see_only_the_status():
    manager = create_member(create_pending_admin(), "manager")

    assert get_verification(manager) == {
        "status": "pending",
        "submission": None,
        "allowedActions": [],
    }


def test_submission_requires_a_document():
    admin = create_admin(is_verified=False)

    response = admin.post("/verification", DETAILS)

    assert response.json["fields"] == {"documents": "Add at least one company document."}
    assert get_verification(admin)["status"] == "unverified"


@pytest.mark.parametrize("field", DETAILS)
@pytest.mark.parametrize("value", [" ", "x" * 121])
def test_invalid_details_are_refused(field, value):
    response = create_admin(is_verified=False).post("/verification", DETAILS | {field: value})

    assert list(response.json["fields"]) == [field]


def test_verified_organization_cannot_submit():
    assert get_error(create_admin().post("/verification", DETAILS)) == (409, "status_changed")


def test_concurrent_submissions_apply_once():
    admin = create_admin(is_verified=False)
    create_company_document(admin)

    responses = run_in_parallel([lambda: admin.post("/verification", DETAILS)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
