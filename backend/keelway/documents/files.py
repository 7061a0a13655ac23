"""The stored files of a document: its content, and previews rendered on first use."""

from io import BytesIO
from typing import BinaryIO
from uuid import uuid4

from flask import Response, send_file

from keelway.core.errors import NotFoundError, UnsupportedFileError
from keelway.core.i18n import _
from keelway.core.outbox import enqueue_message, register_outbox_handler
from keelway.documents.images import scale_image
from keelway.documents.models import Document, DocumentMime, DocumentPreviewError
from keelway.documents.names import build_file_name
from keelway.documents.pdfs import UnreadablePdfError, render_pdf_page
from keelway.integrations.registry import get_integrations

CONTENT_NAME = "content"
PAGE_SIDE_PX = 2000
THUMBNAIL_SIDE_PX = 240
PREVIEW_JPEG_QUALITY = 82

PREVIEW_ERROR_MESSAGES = {
    DocumentPreviewError.PASSWORD_PROTECTED: _(
        "This PDF is password-protected, so it has no preview. Download it to open it."
    ),
    DocumentPreviewError.DAMAGED: _(
        "This PDF is damaged, so it has no preview. You can still download it."
    ),
    DocumentPreviewError.TOO_COMPLEX: _(
        "This PDF is too complex to preview. You can still download it."
    ),
}
_FILE_HEADERS = {
    "Cache-Control": "private, no-store",
    "X-Content-Type-Options": "nosniff",
    "X-Robots-Tag": "noindex, nofollow",
}


def store_content(content: BinaryIO) -> str:
    """Return the new storage key. `delete_orphaned_files` removes it if no row commits."""
    storage_key = uuid4().hex
    get_integrations().file_storage.save_file(storage_key, CONTENT_NAME, content)
    return storage_key


def enqueue_file_deletion(document: Document) -> None:
    enqueue_message("document_file_deletion", {"storage_key": document.storage_key})


@register_outbox_handler("document_file_deletion")
def delete_stored_files(storage_key: str) -> None:
    get_integrations().file_storage.delete_files(storage_key)


def open_content(document: Document) -> BinaryIO:
    return get_integrations().file_storage.open_file(document.storage_key, CONTENT_NAME)


def build_content_response(document: Document) -> Response:
    response = send_file(
        open_content(document),
        document.mime,
        as_attachment=True,
        download_name=build_file_name(document),
    )
    response.content_length = document.size_bytes
    response.headers.update(_FILE_HEADERS)
    return response


def build_page_response(
    document: Document, page_number: int, max_side_px: int = PAGE_SIDE_PX
) -> Response:
    """Return a JPEG of the page. `page_number` starts at 1, and an image has one page."""
    if document.preview_error:
        raise _build_preview_error(document.preview_error)
    if not 1 <= page_number <= document.page_count:
        raise NotFoundError
    storage = get_integrations().file_storage
    name = f"page-{page_number}-{max_side_px}.jpg"
    if not storage.has_file(document.storage_key, name):
        jpeg = _render_jpeg(document, page_number - 1, max_side_px)
        storage.save_file(document.storage_key, name, jpeg)
    response = send_file(storage.open_file(document.storage_key, name), DocumentMime.JPEG)
    response.headers.update(_FILE_HEADERS)
    return response


def _render_jpeg(document: Document, page_index: int, max_side_px: int) -> BinaryIO:
    with open_content(document) as content:
        try:
            if document.mime == DocumentMime.PDF:
                image = render_pdf_page(content, page_index, max_side_px)
            else:
                image = scale_image(content, max_side_px)
        except UnreadablePdfError as error:
            raise _build_preview_error(error.reason) from error
    output = BytesIO()
    image.save(output, "JPEG", quality=PREVIEW_JPEG_QUALITY)
    output.seek(0)
    return output


def _build_preview_error(reason: DocumentPreviewError) -> UnsupportedFileError:
    return UnsupportedFileError(reason, PREVIEW_ERROR_MESSAGES[reason])
