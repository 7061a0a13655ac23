from datetime import timedelta

import pytest
from sqlalchemy import select

from keelway.documents.models import ShareLink
from tests.documents.factories import build_pdf, create_document, open_url
from tests.organizations.factories import create_admin
from tests.support.application import fetch_all
from tests.support.client import get_json


@pytest.fixture
def admin():
    return create_admin()


def send_link_request(client, document, day_count=7):
    return client.post(f"/documents/{document['id']}/share-links", {"expiresInDays": day_count})


def create_link(client, content=None, **fields):
    return get_json(send_link_request(client, create_document(client, content, **fields)))


def get_statuses(link):
    return {open_url(link["url"] + suffix).status_code for suffix in ("", "/content", "/pages/1")}


def test_link_downloads_the_file_without_a_session(admin):
    content = build_pdf()

    assert open_url(create_link(admin, content)["url"] + "/content").data == content


def test_page_shows_the_name_as_text(admin):
    page = open_url(create_link(admin, name="<b>Survey")["url"])

    assert "&lt;b&gt;Survey" in page.text


def test_page_names_password_protection(admin):
    page = open_url(create_link(admin, build_pdf(password="secret"))["url"])

    assert "password-protected" in page.text


@pytest.mark.parametrize(("age_hours", "expected"), [(7 * 24 - 1, 200), (7 * 24, 404)])
def test_link_works_until_it_expires(admin, clock, age_hours, expected):
    link = create_link(admin)

    clock.offset += timedelta(hours=age_hours)

    assert get_statuses(link) == {expected}


def test_revoked_link_is_refused_and_unlisted(admin):
    link = create_link(admin)

    admin.delete(f"/share-links/{link['id']}")

    assert get_statuses(link) == {404}
    assert get_json(admin.get(f"/documents/{link['documentId']}/share-links"))["items"] == []


def test_link_ends_with_its_document(admin):
    link = create_link(admin)

    admin.delete(f"/documents/{link['documentId']}")

    assert get_statuses(link) == {404}


def test_other_organization_cannot_revoke(admin):
    link = create_link(admin)

    assert create_admin().delete(f"/share-links/{link['id']}").status_code == 404
    assert get_statuses(link) == {200}


@pytest.mark.parametrize(("day_count", "expected"), [(0, 422), (1, 201), (30, 201), (31, 422)])
def test_lifetime_is_1_to_30_days(admin, day_count, expected):
    assert send_link_request(admin, create_document(admin), day_count).status_code == expected


def test_token_is_not_stored(admin):
    token = create_link(admin)["url"].rpartition("/")[2]

    [digest] = fetch_all(select(ShareLink.token_digest))

    assert token not in digest
