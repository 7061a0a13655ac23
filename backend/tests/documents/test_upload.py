from io import BytesIO

import pytest
from PIL import Image, PngImagePlugin
from werkzeug.http import parse_options_header

from keelway.documents.inspection import MAX_FILE_BYTES
from tests.documents.factories import (
    build_geotagged_photo,
    build_pdf,
    create_document,
    decode_image,
    encode_image,
    list_document_ids,
    send_download,
    send_upload,
)
from tests.fleet.factories import create_vessel
from tests.organizations.factories import create_admin
from tests.support.client import get_error

PNG = encode_image(Image.new("RGB", (64, 64), "blue"), "PNG")
JPEG = encode_image(Image.effect_noise((64, 64), 50), "JPEG")


@pytest.fixture
def admin():
    return create_admin()


@pytest.mark.parametrize(
    ("content", "mime"),
    [
        pytest.param(build_pdf(), "application/pdf", id="pdf"),
        pytest.param(build_pdf(password="secret"), "application/pdf", id="encrypted_pdf"),
        pytest.param(PNG, "image/png", id="png"),
        pytest.param(JPEG, "image/jpeg", id="jpeg"),
    ],
)
def test_file_without_metadata_downloads_intact_with_its_detected_type(admin, content, mime):
    response = send_download(admin, create_document(admin, content, file_name="scan.txt"))

    assert (response.data, response.mimetype) == (content, mime)


@pytest.mark.parametrize(
    ("content", "code"),
    [
        pytest.param(b"<html>%PDF-1.7</html>", "unsupported_file_type", id="html"),
        pytest.param(b"\0\0\0\x18ftypheic\0\0\0\0", "heic_not_supported", id="heic"),
        pytest.param(b"", "empty_file", id="empty"),
        pytest.param(JPEG[: len(JPEG) // 2], "damaged_image", id="truncated_jpeg"),
        pytest.param(PNG[:8] + b"<html>", "damaged_image", id="png_signature_only"),
    ],
)
def test_unsupported_content_is_refused_with_its_cause(admin, content, code):
    assert get_error(send_upload(admin, content, file_name="invoice.pdf")) == (415, code)


def test_file_at_the_size_limit_is_accepted(admin):
    document = create_document(admin, build_pdf().ljust(MAX_FILE_BYTES))

    assert document["sizeBytes"] == MAX_FILE_BYTES


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 26 * 2**20])
def test_file_over_the_size_limit_is_refused(admin, size_bytes):
    response = send_upload(admin, build_pdf().ljust(size_bytes))

    assert (response.status_code, "25 MB" in response.json["message"]) == (413, True)


def test_chunked_upload_is_not_read_past_the_limit(admin):
    header = b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n'
    stream = BytesIO(header.ljust(2 * MAX_FILE_BYTES))

    response = admin.send_request(
        "POST",
        "/documents",
        headers={"Transfer-Encoding": "chunked"},
        input_stream=stream,
        content_type="multipart/form-data; boundary=x",
        environ_overrides={"wsgi.input_terminated": True},
    )

    assert response.status_code == 413
    assert MAX_FILE_BYTES < stream.tell() < 26 * 2**20


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("height_px", [10_001, 20_001])
def test_image_over_100_megapixels_is_refused(admin, height_px):
    content = encode_image(Image.new("1", (10_000, height_px)), "PNG")

    assert get_error(send_upload(admin, content)) == (413, "too_many_pixels")


@pytest.mark.parametrize(
    "photo",
    [
        pytest.param(build_geotagged_photo(), id="jpeg"),
        pytest.param(build_geotagged_photo("PNG"), id="png"),
        pytest.param(
            build_geotagged_photo("MPO", save_all=True, append_images=[Image.new("RGB", (4, 4))]),
            id="multi_picture_jpeg",
        ),
    ],
)
def test_photo_is_stored_upright_without_exif(admin, photo):
    image = decode_image(send_download(admin, create_document(admin, photo)))

    assert (image.size, dict(image.getexif())) == ((20, 40), {})


def test_position_outside_exif_is_removed(admin):
    image, png_text = Image.new("RGB", (8, 8)), PngImagePlugin.PngInfo()
    png_text.add_itxt("XML:com.adobe.xmp", "GPSLatitude")
    photos = [
        encode_image(image, "JPEG", xmp=b"GPSLatitude"),
        encode_image(image, "JPEG", comment=b"GPSLatitude"),
        encode_image(image, "PNG", pnginfo=png_text),
    ]

    downloads = [send_download(admin, create_document(admin, photo)).data for photo in photos]

    assert [b"GPSLatitude" in download for download in downloads] == [False] * 3


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ('Conhecimento "São João" 提单.pdf', 'Conhecimento "São João" 提单.pdf'),
        ('Mate\'s "receipt"; 100%.PDF', 'Mate\'s "receipt"; 100%.PDF'),
        ("B/L 12", "B-L 12.pdf"),
        ("invoice\r\nX-Header: 1.html", "invoice X-Header: 1.html.pdf"),
        ("单" * 100, "单" * 80 + ".pdf"),
    ],
)
def test_download_has_the_name_as_a_safe_file_name(admin, name, expected):
    response = send_download(admin, create_document(admin, name=name))

    disposition, options = parse_options_header(response.headers["Content-Disposition"])
    assert (disposition, options["filename"]) == ("attachment", expected)


def test_name_defaults_to_the_uploaded_file_name(admin):
    assert create_document(admin, file_name="提单 é.pdf")["name"] == "提单 é.pdf"


def test_repeated_upload_id_stores_one_document(admin):
    entity = ("vessel", create_vessel(admin)["id"])
    first = create_document(admin, entity=entity, uploadId="upload-1")

    repeat = create_document(admin, entity=entity, uploadId="upload-1")

    assert list_document_ids(admin) == [repeat["id"]] == [first["id"]]
