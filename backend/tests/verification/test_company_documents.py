from tests.documents.factories import list_document_ids, send_upload
from tests.support.client import get_error
from tests.verification.factories import create_pending_admin


def test_documents_are_immutable_under_review():
    admin = create_pending_admin()
    path = f"/documents/{list_document_ids(admin)[0]}"

    responses = [
        admin.patch(path, {"name": "Renamed"}),
        admin.delete(path),
        send_upload(admin, entity=("organization", admin.org_id)),
    ]

    assert [get_error(response) for response in responses] == [(409, "under_review")] * 3
