import pytest

from keelway.verification.decisions import approve_submission, reject_submission, revoke_submission
from tests.documents.factories import create_company_document, list_document_ids, send_upload
from tests.support.application import call_service
from tests.support.client import get_error, get_json
from tests.verification.factories import create_pending_admin, get_submission_id


def test_documents_are_immutable_under_review():
    admin = create_pending_admin()
    path = f"/documents/{list_document_ids(admin)[0]}"

    responses = [
        admin.patch(path, {"name": "Renamed"}),
        admin.delete(path),
        send_upload(admin, entity=("organization", admin.org_id)),
    ]

    assert [get_error(response) for response in responses] == [(409, "under_review")] * 3


@pytest.mark.parametrize("is_revoked", [False, True])
def test_approved_document_stays_on_file(is_revoked):
    admin = create_pending_admin()
    path = f"/documents/{list_document_ids(admin)[0]}"
    call_service(approve_submission, get_submission_id(admin), "reviewer")
    if is_revoked:
        call_service(revoke_submission, get_submission_id(admin), "reviewer", "Struck off")

    responses = [admin.patch(path, {"name": "Renamed"}), admin.delete(path)]

    assert [get_error(response) for response in responses] == [(409, "document_approved")] * 2
    assert get_json(admin.get(path))["allowedActions"] == []


def test_document_added_after_approval_can_be_deleted():
    admin = create_pending_admin()
    call_service(approve_submission, get_submission_id(admin), "reviewer")

    document = create_company_document(admin)

    assert admin.delete(f"/documents/{document['id']}").status_code == 204


def test_rejected_document_can_be_deleted():
    admin = create_pending_admin()
    call_service(reject_submission, get_submission_id(admin), "reviewer", "Wrong file")

    assert admin.delete(f"/documents/{list_document_ids(admin)[0]}").status_code == 204
