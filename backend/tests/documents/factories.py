from io import BytesIO
from urllib.parse import urlsplit

from fpdf import FPDF
from PIL import ExifTags, Image

from tests.fleet.factories import create_vessel
from tests.support.application import get_app
from tests.support.client import get_json


def build_pdf(page_count=1, password=None, page_format="A4"):
    pdf = FPDF(format=page_format)
    pdf.set_font("helvetica")
    if password:
        pdf.set_encryption(owner_password=password, user_password=password)
    for index in range(page_count):
        pdf.add_page()
        pdf.cell(text=f"Page {index + 1}")
    return bytes(pdf.output())


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def build_geotagged_photo(image_format="JPEG", **options):
    """Return a 40x20 photo with a GPS position, whose orientation tag makes it 20x40."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 55.0, 0.0)}
    return encode_image(Image.new("RGB", (40, 20), "red"), image_format, exif=exif, **options)


def send_upload(client, content=None, entity=None, file_name="Certificate.pdf", **fields):
    """`entity` is a type and an id. By default, upload a PDF to a new vessel."""
    entity_type, entity_id = entity or ("vessel", create_vessel(client)["id"])
    file = (BytesIO(build_pdf() if content is None else content), file_name)
    data = {"file": file, "entityType": entity_type, "entityId": entity_id} | fields
    return client.send_request("POST", "/documents", data=data)


def create_document(client, content=None, entity=None, **fields):
    return get_json(send_upload(client, content, entity, **fields))


def create_company_document(admin, **fields):
    return create_document(admin, entity=("organization", admin.org_id), **fields)


def send_share(client, document, booking):
    return client.put(f"/documents/{document['id']}/shares/{booking.id}", {})


def send_download(client, document):
    return client.send_request("GET", f"/documents/{document['id']}/content", buffered=True)


def list_document_ids(client, **query):
    return [item["id"] for item in get_json(client.get("/documents", **query))["items"]]


def open_url(url):
    """Request a path or an absolute URL without any header."""
    return get_app().test_client().get(urlsplit(url).path, buffered=True)


def decode_image(response):
    assert response.status_code == 200
    return Image.open(BytesIO(response.data))
