from datetime import timedelta
from io import BytesIO

import pytest
from sqlalchemy import select

from keelway.documents.files import CONTENT_NAME, store_content
from keelway.documents.models import Document
from keelway.integrations.registry import get_integrations
from tests.documents.factories import create_document, list_document_ids, send_download
from tests.organizations.factories import create_admin
from tests.support.application import call_service, fetch_all, record_statements
from tests.support.client import get_json


@pytest.fixture
def admin():
    return create_admin()


def edit_document(client, document, **patch):
    return get_json(client.patch(f"/documents/{document['id']}", patch))


def is_stored(storage_key):
    return call_service(lambda: get_integrations().file_storage.has_file(storage_key, CONTENT_NAME))


def test_rename_keeps_the_tags(admin):
    document = edit_document(admin, create_document(admin), tags=["Class"])

    renamed = edit_document(admin, document, name="Class certificate")

    assert (renamed["name"], renamed["tags"]) == ("Class certificate", ["Class"])


def test_tags_are_replaced_without_duplicates(admin):
    document = edit_document(admin, create_document(admin), tags=["Old", "Draft", "Copy"])

    edit_document(admin, document, tags=["Survey", "survey ", "Draft"])

    assert get_json(admin.get(f"/documents/{document['id']}"))["tags"] == ["Survey", "Draft"]


@pytest.mark.parametrize(
    ("query", "is_match"),
    [
        ({"query": "sao"}, True),
        ({"query": "survey joão"}, True),
        ({"query": "%"}, False),
        ({"tag": "survey"}, True),
        ({"tag": "Surv"}, False),
    ],
)
def test_search_matches_names_and_tags(admin, query, is_match):
    create_document(admin)
    document = edit_document(admin, create_document(admin), name="São João", tags=["Survey"])

    assert list_document_ids(admin, **query) == ([document["id"]] if is_match else [])


def test_summary_counts_own_documents_and_orders_tags_by_frequency(admin):
    other_admin = create_admin()
    edit_document(other_admin, create_document(other_admin), tags=["Private"])
    edit_document(admin, create_document(admin), tags=["Class", "Survey"])
    edit_document(admin, create_document(admin), tags=["Survey"])

    summary = get_json(admin.get("/documents/summary"))

    assert summary == {"documentCount": 2, "tags": ["Survey", "Class"]}


def test_list_statement_count_is_independent_of_row_count(admin):
    for _ in range(5):
        edit_document(admin, create_document(admin), tags=["Survey"])

    with record_statements() as statements:
        list_document_ids(admin)

    assert len(statements) == 2


def test_deletion_removes_the_row_and_the_file(admin):
    document = edit_document(admin, create_document(admin), tags=["Survey"])
    [storage_key] = fetch_all(select(Document.storage_key))

    admin.delete(f"/documents/{document['id']}")

    assert (send_download(admin, document).status_code, is_stored(storage_key)) == (404, False)


@pytest.mark.parametrize(("age_hours", "is_orphan_kept"), [(7, True), (25, False)])
def test_cleanup_deletes_only_old_files_without_a_row(admin, clock, age_hours, is_orphan_kept):
    create_document(admin)
    [storage_key] = fetch_all(select(Document.storage_key))
    orphan_key = call_service(store_content, BytesIO(b"%PDF-"))

    call_service(clock.advance_and_run_jobs, timedelta(hours=age_hours))

    assert (is_stored(storage_key), is_stored(orphan_key)) == (True, is_orphan_kept)
