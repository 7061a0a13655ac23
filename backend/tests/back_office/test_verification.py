import re
from html import unescape

import pytest

from tests.back_office.factories import create_reviewer, list_decision_kinds
from tests.documents.factories import create_company_document, create_document, list_document_ids
from tests.organizations.factories import create_admin, create_member
from tests.support.concurrency import run_in_parallel
from tests.verification.factories import create_pending_admin, get_submission_id, get_verification


def get_path(admin):
    return f"/verification/{get_submission_id(admin)}"


def test_approval_verifies_and_leaves_the_queue():
    admin, reviewer = create_pending_admin(), create_reviewer()
    assert "Newwake Shipping" in reviewer.get("/verification").text

    reviewer.post(f"{get_path(admin)}/approve")

    assert admin.actor.is_verified
    assert "Nothing to review" in reviewer.get("/verification").text


def test_rejection_is_logged_with_its_reviewer_and_reason():
    admin, user = create_pending_admin(), create_admin()
    create_reviewer(user).post(f"{get_path(admin)}/reject", reason="The scan is cut off")

    log = create_reviewer().get("/log").text

    for text in ("Verification rejected", "Newwake Shipping", user.email, "The scan is cut off"):
        assert text in log


@pytest.mark.parametrize("reason", [" ", "x" * 1001])
def test_invalid_reason_changes_nothing(reason):
    admin = create_pending_admin()

    response = create_reviewer().post(f"{get_path(admin)}/reject", reason=reason)

    assert response.status_code == 422
    assert get_verification(admin)["status"] == "pending"


def test_revocation_ends_verification():
    admin = create_admin()

    create_reviewer().post(f"{get_path(admin)}/revoke", reason="Dissolved")

    assert not admin.actor.is_verified
    assert list_decision_kinds() == ["verification_revoked"]


def test_search_finds_only_matching_verified_organizations():
    create_admin("Heron Bulk Lines")
    create_admin("Corvo Tankers")
    create_pending_admin("Heron Newcomer")

    html = create_reviewer().get("/verification/verified", search="heron").text

    assert re.findall(r"<strong>((?:Heron|Corvo)[^<]+)", html) == ["Heron Bulk Lines"]


def test_next_page_keeps_the_search():
    for index in range(21):
        create_admin(f"Heron {index}")
    create_admin("Corvo Tankers")
    reviewer = create_reviewer()
    html = reviewer.get("/verification/verified", search="heron").text

    next_html = reviewer.client.get(unescape(re.search(r'rel="next" href="([^"]+)', html)[1])).text

    assert re.findall(r"<strong>((?:Heron|Corvo)[^<]+)", next_html) == ["Heron 20"]


def test_reviewer_cannot_decide_for_their_own_organization():
    admin = create_pending_admin()
    reviewer = create_reviewer(create_member(admin, "viewer"))

    assert "Another reviewer must decide" in reviewer.get(get_path(admin)).text
    assert reviewer.post(f"{get_path(admin)}/approve").status_code == 403
    assert not admin.actor.is_verified


def test_concurrent_decisions_apply_once():
    path, first, second = get_path(create_pending_admin()), create_reviewer(), create_reviewer()

    responses = run_in_parallel(
        [lambda: first.post(f"{path}/approve"), lambda: second.post(f"{path}/reject", reason="No")]
    )

    assert sorted(response.status_code for response in responses) == [302, 409]
    assert len(list_decision_kinds()) == 1


def test_submitted_document_has_a_preview_and_a_download():
    path = f"/verification/documents/{list_document_ids(create_pending_admin())[0]}"
    reviewer = create_reviewer()

    assert reviewer.get(f"{path}/pages/1").mimetype == "image/jpeg"
    assert reviewer.get(f"{path}/content").data.startswith(b"%PDF")


def test_other_documents_are_not_visible():
    documents = [
        create_document(create_admin()),
        create_company_document(create_admin(is_verified=False)),
    ]
    reviewer = create_reviewer()

    for document in documents:
        assert reviewer.get(f"/verification/documents/{document['id']}/content").status_code == 404


def test_company_details_are_escaped():
    admin = create_pending_admin("<b>Newwake", legalName="<b>Newwake Ltd")

    html = create_reviewer().get(get_path(admin)).text

    assert "&lt;b&gt;Newwake Ltd" in html
    assert "<b>" not in html
