from datetime import timedelta
from functools import partial

import pytest
from PIL import Image
from sqlalchemy import delete

from keelway.core.database import db
from keelway.organizations.models import Membership
from tests.documents.factories import (
    build_pdf,
    create_document,
    decode_image,
    encode_image,
    open_url,
)
from tests.organizations.factories import create_admin
from tests.support.application import call_service
from tests.support.client import Client, get_error
from tests.support.concurrency import run_in_parallel


def create_preview_path(content=None):
    return create_document(create_admin(), content)["previewPath"]


def test_each_pdf_page_has_a_preview():
    path = create_preview_path(build_pdf(page_count=2))

    statuses = [open_url(f"{path}/pages/{number}").status_code for number in range(4)]

    assert statuses == [404, 200, 200, 404]


def test_pages_render_concurrently():
    path = create_preview_path(build_pdf(page_count=6))

    responses = run_in_parallel(
        [partial(open_url, f"{path}/pages/{number}") for number in range(1, 7)]
    )

    assert len({decode_image(response).tobytes() for response in responses}) == 6


@pytest.mark.parametrize(("suffix", "expected_px"), [("pages/1", 2000), ("thumbnail", 240)])
def test_huge_page_renders_at_a_bounded_size(suffix, expected_px):
    path = create_preview_path(build_pdf(page_format=(5000, 5000)))

    assert decode_image(open_url(f"{path}/{suffix}")).width == pytest.approx(expected_px, abs=1)


@pytest.mark.parametrize(
    ("image", "image_format", "expected"),
    [
        (Image.new("I;16", (8, 8), 2**15), "PNG", (128, 128, 128)),
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("CMYK", (8, 8), (255, 0, 0, 0)), "JPEG", (0, 255, 255)),
    ],
)
def test_thumbnail_keeps_the_colour(image, image_format, expected):
    path = create_preview_path(encode_image(image, image_format))

    pixel = decode_image(open_url(f"{path}/thumbnail")).getpixel((4, 4))

    assert pixel == pytest.approx(expected, abs=3)


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(build_pdf(password="secret"), "password_protected", id="encrypted"),
        pytest.param(b"%PDF-1.7 truncated", "damaged", id="damaged"),
    ],
)
def test_unreadable_pdf_names_the_cause(content, expected):
    document = create_document(create_admin(), content)

    assert (document["previewError"], document["previewPath"]) == (expected, None)


def test_pdf_that_times_out_is_stored_without_a_preview(monkeypatch):
    monkeypatch.setattr("keelway.documents.pdfs.TIMEOUT_SECONDS", 0)

    assert create_document(create_admin())["previewError"] == "too_complex"


def test_page_that_times_out_names_the_cause(monkeypatch):
    path = create_preview_path()
    monkeypatch.setattr("keelway.documents.pdfs.TIMEOUT_SECONDS", 0)

    assert get_error(open_url(f"{path}/pages/1")) == (415, "too_complex")


def test_preview_path_expires(clock):
    path = create_preview_path()

    clock.offset += timedelta(hours=2)

    assert open_url(f"{path}/thumbnail").status_code == 404


def test_preview_path_ends_with_the_membership():
    path = create_preview_path()

    call_service(lambda: db.session.execute(delete(Membership)))

    assert open_url(f"{path}/thumbnail").status_code == 404


def test_preview_and_session_tokens_are_not_interchangeable():
    admin = create_admin()
    preview_token = create_document(admin)["previewPath"].rpartition("/")[2]

    assert Client(preview_token, org_id=admin.org_id).get("/documents").status_code == 401
    assert open_url(f"/document-previews/{admin.token}/thumbnail").status_code == 404
