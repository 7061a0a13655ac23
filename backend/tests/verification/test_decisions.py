import pytest

from keelway.core.errors import ConflictError
from keelway.verification.decisions import approve_submission, reject_submission, revoke_submission
from tests.documents.factories import list_document_ids
from tests.organizations.factories import create_admin, create_member
from tests.support.application import call_service
from tests.verification.factories import (
    create_pending_admin,
    get_submission_id,
    get_verification,
    submit_verification,
)
from tests.wallet.factories import list_notification_kinds

REVIEWER_ID = "reviewer-1"


def reject_organization(admin):
    call_service(reject_submission, get_submission_id(admin), REVIEWER_ID, "The scan is cut off")


def test_approval_verifies_and_notifies_every_member():
    admin = create_pending_admin()
    viewer = create_member(admin, "viewer")

    call_service(approve_submission, get_submission_id(admin), REVIEWER_ID)

    assert admin.actor.is_verified
    assert list_notification_kinds(viewer) == ["organization.verification_approved"]


def test_rejection_reaches_only_admins():
    admin = create_pending_admin()
    manager = create_member(admin, "manager")

    reject_organization(admin)

    assert get_verification(admin)["submission"]["rejectionReason"] == "The scan is cut off"
    assert list_notification_kinds(admin) == ["organization.verification_rejected"]
    assert list_notification_kinds(manager) == []


def test_rejection_makes_documents_editable():
    admin = create_pending_admin()

    reject_organization(admin)

    assert admin.delete(f"/documents/{list_document_ids(admin)[0]}").status_code == 204


def test_resubmission_clears_the_reason():
    admin = create_pending_admin()
    reject_organization(admin)

    verification = submit_verification(admin)

    assert verification["status"] == "pending"
    assert verification["submission"]["rejectionReason"] is None


def test_superseded_submission_cannot_be_approved():
    admin = create_pending_admin()
    first_id = get_submission_id(admin)
    reject_organization(admin)
    submit_verification(admin)

    with pytest.raises(ConflictError):
        call_service(approve_submission, first_id, REVIEWER_ID)


def test_late_rejection_does_not_revoke_an_approval():
    with pytest.raises(ConflictError):
        reject_organization(create_admin())


def test_revocation_ends_verification_and_notifies():
    admin = create_admin()

    call_service(revoke_submission, get_submission_id(admin), REVIEWER_ID, "Dissolved")

    assert not admin.actor.is_verified
    assert get_verification(admin)["submission"]["isRevoked"]
    assert list_notification_kinds(admin) == ["organization.verification_revoked"]
